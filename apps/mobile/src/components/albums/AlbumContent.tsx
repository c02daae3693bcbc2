import { router } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'

import UploadErrorNotice from '@/components/media/UploadErrorNotice'
import EmptyState from '@/components/screen/EmptyState'
import ListScreen from '@/components/screen/ListScreen'
import Button from '@/components/ui/Button'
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
  const { selectedIds, toggleId, selectIds } = useSelection()
  const [isSelecting, setIsSelecting] = useState(false)
  const [isMenuOpen, setIsMenuOpen] = useState(false)

  const stopSelecting = () => setIsSelecting(false)
  usePreventRemove(isSelecting, stopSelecting)

  function startSelecting(photo?: PublicPhoto): void {
    playTapHaptic()
    selectIds(photo ? [photo.id] : [])
    setIsSelecting(true)
  }

  function handlePress(photo: PublicPhoto): void {
    if (isSelecting) toggleId(photo.id)
    else router.push(`/albums/${album.id}/viewer?photoId=${photo.id}`)
  }

  const selectionActions = (
    <>
      <IconButton
        icon="checkmark-done"
        label={t('albums.selection.all')}
        onPress={() => selectIds(photos.map(({ id }) => id))}
      />
      <IconButton icon="close" label={t('common.cancel')} onPress={stopSelecting} />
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
        onSelectPhotos={startSelecting}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  )
  const emptyState = (
    <EmptyState
      icon="images-outline"
      title={t('albums.empty.title')}
      message={t('albums.empty.message')}
      action={{ label: t('albums.empty.action'), onPress: pickAndEnqueue }}
    >
      <Button
        variant="secondary"
        icon="logo-instagram"
        label={t('albums.instagram.title')}
        onPress={() => router.push(`/albums/${album.id}/instagram`)}
      />
    </EmptyState>
  )

  return (
    <ListScreen
      title={album.title}
      subtitle={photos.length > 0 ? t('guest.album.photoCount', { count: photos.length }) : undefined}
      query={photosQuery}
      actions={isSelecting ? selectionActions : browsingActions}
      header={
        <>
          <UploadErrorNotice code={errorCode} />
          <UploadStatus />
          {photos.length > 0 && <StyleChips album={album} />}
        </>
      }
      footer={
        isSelecting && (
          <SelectionFooter albumId={album.id} photos={photos} selectedIds={selectedIds} onDone={stopSelecting} />
        )
      }
      skeleton={<AlbumSkeleton albumStyle={album.style} rowWidth={rowWidth} />}
      emptyState={hasQueuedUploads ? null : emptyState}
      list={{
        data: rows,
        keyExtractor: ({ tiles }) => tiles[0].photo.id,
        getItemType: ({ tiles }) => `${album.style}-${tiles.length}`,
        renderItem: ({ item }) => (
          <PhotoTileRow
            row={item}
            albumStyle={album.style}
            photoCount={photos.length}
            selectedIds={isSelecting ? selectedIds : undefined}
            onPress={handlePress}
            onLongPress={isSelecting ? undefined : startSelecting}
          />
        ),
      }}
    />
  )
}
