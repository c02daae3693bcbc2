/** Arranges an album's photos into rows of known height, which a virtualized list can recycle. */
import type { components } from '@/generated/api'

import type { Size } from './images'

export type AlbumStyle = components['schemas']['Album']['style']

export const ALBUM_STYLES = ['grid', 'mosaic', 'story'] as const satisfies AlbumStyle[]

export interface PhotoTile<Item> extends Size {
  photo: Item
  index: number
  left: number
  top: number
}

export interface PhotoRow<Item> {
  height: number
  tiles: PhotoTile<Item>[]
}

/** A tile's column, row, column span and row span on a grid of 6 square columns. */
type Cell = [number, number, number, number]

const COLUMN_COUNT = 6
const TILE_GAPS = { grid: 3, mosaic: 6, story: 0 } satisfies Record<AlbumStyle, number>

// prettier-ignore
const PATTERNS = {
  thirds: [[0, 0, 2, 2], [2, 0, 2, 2], [4, 0, 2, 2]],
  largeLeft: [[0, 0, 4, 4], [4, 0, 2, 2], [4, 2, 2, 2]],
  largeRight: [[0, 0, 2, 2], [2, 0, 4, 4], [0, 2, 2, 2]],
  halves: [[0, 0, 3, 4], [3, 0, 3, 4]],
  wide: [[0, 0, 6, 4]],
} satisfies Record<string, Cell[]>

// The web site's album.css draws the same cycle.
const MOSAIC_CYCLE = [PATTERNS.largeLeft, PATTERNS.halves, PATTERNS.largeRight, PATTERNS.wide]

function selectPattern(style: AlbumStyle, rowIndex: number, remainingCount: number): Cell[] {
  if (style === 'grid') return PATTERNS.thirds.slice(0, remainingCount)
  const pattern = MOSAIC_CYCLE[rowIndex % MOSAIC_CYCLE.length]
  if (style === 'story' || remainingCount === 1) return PATTERNS.wide
  return pattern.length <= remainingCount ? pattern : PATTERNS.halves
}

/** A story row has one tile of full width, whose height PhotoTileRow takes from the photo instead. */
export function buildPhotoRows<Item>(photos: Item[], style: AlbumStyle, rowWidth: number): PhotoRow<Item>[] {
  const gap = TILE_GAPS[style]
  const step = (rowWidth + gap) / COLUMN_COUNT
  const rows: PhotoRow<Item>[] = []
  let index = 0
  while (index < photos.length) {
    const tiles = selectPattern(style, rows.length, photos.length - index).map(
      ([column, row, columnSpan, rowSpan], offset) => ({
        photo: photos[index + offset],
        index: index + offset,
        left: column * step,
        top: row * step,
        width: columnSpan * step - gap,
        height: rowSpan * step - gap,
      }),
    )
    rows.push({ tiles, height: Math.max(...tiles.map(({ top, height }) => top + height)) + gap })
    index += tiles.length
  }
  return rows
}
