import { router } from 'expo-router'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'

import UploadErrorNotice from '@/components/media/UploadErrorNotice'
import ListScreen from '@/components/screen/ListScreen'
import SelectAllButton from '@/components/selection/SelectAllButton'
import IconButton from '@/components/ui/IconButton'
import UploadStatus from '@/components/uploads/UploadStatus'
import { useAlbumPhotos } from '@/hooks/useAlbumPhotos'
import { useSelection } from '@/hooks/useSelection'
import { useLibraryUpload, useQueuedUploads } from '@/hooks/useUploadQueue'
import type { Album, PublicPhoto } from '@/lib/api/albums'
import { playTapHaptic } from '@/lib/haptics'
import { buildPhotoRows } from '@/lib/photoRows'
import { spacing } from '@/theme'

import AlbumMenu from './AlbumMenu'
import AlbumSkeleton from './AlbumSkeleton'
import NoPhotosState from './NoPhotosState'
import PhotoTileRow from './PhotoTileRow'
import SelectionFooter from './SelectionFooter'
import StyleChips from './StyleChips'

export default function AlbumContent({ album }: { album: Album }) {
  const { t } = useTranslation()
  const rowWidth = useWindowDimensions().width - 2 * spacing.screenPadding
  const photosQuery = useAlbumPhotos(album.id)
  const photos = useMemo(() => photosQuery.data ?? [], [photosQuery.data])
  const rows = useMemo(() => buildPhotoRows(photos, album.style, rowWidth), [photos, album.style, rowWidth])
  const hasQueuedUploads = useQueuedUploads().some(({ albumId }) => albumId === album.id)
  const { pickAndEnqueue, errorCode } = useLibraryUpload(album.id)
  const { selectedIds, toggleId, selectItems, endSelection } = useSelection()
  const [isMenuOpen, setIsMenuOpen] = useState(false)

  function startSelection(photo?: PublicPhoto): void {
    playTapHaptic()
    selectItems(photo ? [photo] : [])
  }

  function handlePress(photo: PublicPhoto): void {
    if (selectedIds) toggleId(photo.id)
    else router.push(`/albums/${album.id}/viewer?photoId=${photo.id}`)
  }

  const selectionActions = selectedIds && (
    <>
      <SelectAllButton items={photos} selectedIds={selectedIds} onSelect={selectItems} />
      <IconButton icon="close" label={t('common.cancel')} onPress={endSelection} />
    </>
  )
  const browsingActions = (
    <>
      {photos.length > 1 && (
        <IconButton
          icon="play-outline"
          label={t('guest.album.slideshow')}
          onPress={() => router.push(`/albums/${album.id}/viewer?slideshow=1`)}
        />
      )}
      <IconButton icon="ellipsis-horizontal" label={t('albums.menu')} onPress={() => setIsMenuOpen(true)} />
      <IconButton icon="add" variant="primary" label={t('albums.addPhotos')} onPress={pickAndEnqueue} />
      <AlbumMenu
        album={album}
        isOpen={isMenuOpen}
        onSelectPhotos={startSelection}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  )

  function describePhotos(): string | undefined {
    if (selectedIds) return t('albums.selection.count', { count: selectedIds.size })
    return photos.length > 0 ? t('guest.album.photoCount', { count: photos.length }) : undefined
  }

  return (
    <ListScreen
      title={album.title}
      subtitle={describePhotos()}
      query={photosQuery}
      actions={selectionActions ?? browsingActions}
      header={
        <>
          <UploadErrorNotice code={errorCode} />
          <UploadStatus />
          {photos.length > 0 && <StyleChips album={album} />}
        </>
      }
      footer={
        selectedIds && (
          <SelectionFooter albumId={album.id} photos={photos} selectedIds={selectedIds} onDone={endSelection} />
        )
      }
      skeleton={<AlbumSkeleton albumStyle={album.style} rowWidth={rowWidth} />}
      emptyState={hasQueuedUploads ? null : <NoPhotosState albumId={album.id} onPickPhotos={pickAndEnqueue} />}
      list={{
        data: rows,
        keyExtractor: ({ tiles }) => tiles[0].photo.id,
        getItemType: ({ tiles }) => `${album.style}-${tiles.length}`,
        renderItem: ({ item }) => (
          <PhotoTileRow
            row={item}
            albumStyle={album.style}
            photoCount={photos.length}
            selectedIds={selectedIds}
            onPress={handlePress}
            onLongPress={selectedIds ? undefined : startSelection}
          />
        ),
      }}
    />
  )
}
