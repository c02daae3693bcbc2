import Svg, { G, Rect } from 'react-native-svg'

import { type AlbumStyle, buildPhotoRows } from '@/lib/photoRows'
import { colors } from '@/theme'

const CANVAS_WIDTH = 180
const FILLS = [colors.gold, colors.primaryRaised, '#E9CFA6', '#9AA3B8']
const SAMPLE_PHOTO_COUNTS = { grid: 9, mosaic: 5 }

function renderStory() {
  return [-3, 3].map((angle, index) => (
    <G key={angle} transform={`translate(34 ${5 + index * 92}) rotate(${angle} 56 45)`}>
      <Rect width={112} height={84} fill={colors.card} stroke={colors.inputBorder} />
      <Rect x={7} y={7} width={98} height={56} fill={FILLS[index]} />
      <Rect x={26} y={71} width={60} height={5} rx={2.5} fill={colors.inputBorder} />
    </G>
  ))
}

function renderTiles(albumStyle: 'grid' | 'mosaic') {
  const fills = Array.from({ length: SAMPLE_PHOTO_COUNTS[albumStyle] }, (_, index) => FILLS[index % FILLS.length])
  const rows = buildPhotoRows(fills, albumStyle, CANVAS_WIDTH)
  return rows.flatMap((row, rowIndex) =>
    row.tiles.map(({ photo: fill, index, left, top, width, height }) => {
      const y = rowIndex * row.height + top
      const radius = albumStyle === 'mosaic' ? 10 : 0
      return (
        <Rect
          key={index}
          x={left}
          y={y}
          width={width}
          height={Math.min(height, CANVAS_WIDTH - y)}
          rx={radius}
          fill={fill}
        />
      )
    }),
  )
}

/** A small square drawing of how an album style arranges photos. */
export default function StylePreview({ albumStyle, width }: { albumStyle: AlbumStyle; width: number }) {
  return (
    <Svg aria-hidden width={width} height={width} viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_WIDTH + 4}`}>
      {albumStyle === 'story' ? renderStory() : renderTiles(albumStyle)}
    </Svg>
  )
}
