import { use, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Sortable from 'react-native-sortables'

import Photo from '@/components/media/Photo'
import { ScrollViewContext } from '@/components/screen/ScrollViewContext'
import ChipRow from '@/components/ui/ChipRow'
import FilterChip from '@/components/ui/FilterChip'
import { useReorderPhotos } from '@/hooks/useAlbumPhotos'
import { useIsOnline } from '@/hooks/useConnection'
import type { AlbumPhoto } from '@/lib/api/albums'
import { radii } from '@/theme'

// A sortable grid mounts all its tiles, so a large album is sorted one range at a time.
const RANGE_LENGTH = 60
const TILE_GAP = 6
const TILE_DISPLAY_WIDTH = 160

export default function PhotoSorter({ albumId, photos }: { albumId: string; photos: AlbumPhoto[] }) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const reorderPhotos = useReorderPhotos(albumId)
  const [rangeStart, setRangeStart] = useState(0)
  const rangeStarts = Array.from(
    { length: Math.ceil(photos.length / RANGE_LENGTH) },
    (_, index) => index * RANGE_LENGTH,
  )

  function movePhoto(fromIndex: number, toIndex: number): void {
    if (fromIndex === toIndex || toIndex < 0) return
    const reorderedPhotos = [...photos]
    reorderedPhotos.splice(toIndex, 0, ...reorderedPhotos.splice(fromIndex, 1))
    void reorderPhotos(reorderedPhotos)
  }

  function renderTile(photo: AlbumPhoto, index: number) {
    return (
      <View
        accessible
        aria-label={t('guest.album.photoLabel', { number: index + 1, total: photos.length })}
        accessibilityActions={[
          { name: 'moveUp', label: t('common.moveUp') },
          { name: 'moveDown', label: t('common.moveDown') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          movePhoto(index, index + (nativeEvent.actionName === 'moveUp' ? -1 : 1))
        }
      >
        <Photo image={photo} displayWidth={TILE_DISPLAY_WIDTH} style={styles.tile} />
      </View>
    )
  }

  return (
    <>
      {rangeStarts.length > 1 && (
        <ChipRow>
          {rangeStarts.map((start) => (
            <FilterChip
              key={start}
              label={`${start + 1}–${Math.min(start + RANGE_LENGTH, photos.length)}`}
              isSelected={start === rangeStart}
              onPress={() => setRangeStart(start)}
            />
          ))}
        </ChipRow>
      )}
      <Sortable.Grid
        key={rangeStart}
        data={photos.slice(rangeStart, rangeStart + RANGE_LENGTH)}
        columns={3}
        rowGap={TILE_GAP}
        columnGap={TILE_GAP}
        sortEnabled={isOnline}
        scrollableRef={use(ScrollViewContext)}
        onDragEnd={({ fromIndex, toIndex }) => movePhoto(rangeStart + fromIndex, rangeStart + toIndex)}
        renderItem={({ item, index }) => renderTile(item, rangeStart + index)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, borderRadius: radii.small, pointerEvents: 'none' },
})
