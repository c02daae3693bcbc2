import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import Photo from '@/components/media/Photo'
import Touchable from '@/components/ui/Touchable'
import Typography from '@/components/ui/Typography'
import type { PublicPhoto } from '@/lib/api/albums'
import type { AlbumStyle, PhotoRow, PhotoTile } from '@/lib/photoRows'
import { colors, radii, spacing } from '@/theme'

import SelectionMark from './SelectionMark'

// Faces are usually above the middle.
const FOCAL_POINT = { left: '50%', top: '35%' } as const
const MIN_STORY_ASPECT_RATIO = 0.5

interface PhotoTileRowProps {
  row: PhotoRow<PublicPhoto>
  albumStyle: AlbumStyle
  photoCount: number
  /** Turns the tiles into checkboxes. */
  selectedIds?: ReadonlySet<string>
  /** The guest site passes its layout's colors and font for the cards of a story. */
  storyColors?: { backgroundColor: string; borderColor: string }
  renderCaption?(caption: string): ReactNode
  onPress(photo: PublicPhoto): void
  onLongPress?(photo: PublicPhoto): void
}

function renderPlainCaption(caption: string): ReactNode {
  return <Typography align="center">{caption}</Typography>
}

/** One row of an album in any of the three styles, for the couple and for guests. */
export default function PhotoTileRow({
  row,
  albumStyle,
  photoCount,
  selectedIds,
  storyColors,
  renderCaption = renderPlainCaption,
  onPress,
  onLongPress,
}: PhotoTileRowProps) {
  const { t } = useTranslation()

  function buildTouchableProps({ photo, index }: PhotoTile<PublicPhoto>) {
    const position = t('guest.album.photoLabel', { number: index + 1, total: photoCount })
    return {
      role: selectedIds ? ('checkbox' as const) : ('button' as const),
      'aria-checked': selectedIds?.has(photo.id),
      'aria-label': photo.caption ? `${position}: ${photo.caption}` : position,
      onPress: () => onPress(photo),
      onLongPress: onLongPress && (() => onLongPress(photo)),
    }
  }

  if (albumStyle === 'story') {
    const [tile] = row.tiles
    const { photo } = tile
    const aspectRatio = Math.max(photo.width / photo.height, MIN_STORY_ASPECT_RATIO)
    return (
      <View style={[styles.storyRow, { transform: [{ rotate: tile.index % 2 ? '1deg' : '-1deg' }] }]}>
        <Touchable {...buildTouchableProps(tile)} style={[styles.storyCard, storyColors]}>
          <View>
            <Photo image={photo} displayWidth={tile.width} style={{ aspectRatio }} />
            {selectedIds && <SelectionMark isSelected={selectedIds.has(photo.id)} />}
          </View>
          {Boolean(photo.caption) && <View style={styles.caption}>{renderCaption(photo.caption)}</View>}
        </Touchable>
      </View>
    )
  }

  return (
    <View style={{ height: row.height }}>
      {row.tiles.map((tile, tileIndex) => {
        const { photo, left, top, width, height } = tile
        const coveringWidth = Math.max(width, (height * photo.width) / photo.height)
        return (
          // The position is the key, so that a recycled row reuses its image views.
          <Touchable
            key={tileIndex}
            {...buildTouchableProps(tile)}
            style={[styles.tile, albumStyle === 'mosaic' && styles.mosaicTile, { left, top, width, height }]}
          >
            <Photo image={photo} displayWidth={coveringWidth} contentPosition={FOCAL_POINT} style={styles.image} />
            {selectedIds && <SelectionMark isSelected={selectedIds.has(photo.id)} />}
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', overflow: 'hidden' },
  mosaicTile: { borderRadius: radii.small },
  image: { flex: 1 },
  storyRow: { paddingVertical: spacing.gap },
  storyCard: {
    padding: 10,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: '0 10px 20px -12px rgba(0, 0, 0, 0.3)',
  },
  caption: { paddingHorizontal: spacing.small, paddingTop: spacing.cardPadding, paddingBottom: spacing.small },
})
