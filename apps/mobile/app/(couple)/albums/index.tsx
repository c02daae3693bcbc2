import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import AlbumCard from '@/components/albums/AlbumCard'
import FirstPhotosPrompt from '@/components/albums/FirstPhotosPrompt'
import Screen from '@/components/screen/Screen'
import Skeleton from '@/components/screen/Skeleton'
import IconButton from '@/components/ui/IconButton'
import Notice from '@/components/ui/Notice'
import Typography from '@/components/ui/Typography'
import UploadStatus from '@/components/uploads/UploadStatus'
import { useAlbums, usePhotoCount } from '@/hooks/useAlbums'
import { useQueuedUploads } from '@/hooks/useUploadQueue'
import { MAX_ALBUM_COUNT, MAX_PHOTO_COUNT } from '@/lib/api/albums'

const CARD_HEIGHT = 264

export default function AlbumsRoute() {
  const { t } = useTranslation()
  const albumsQuery = useAlbums()
  const albumCount = albumsQuery.data?.length ?? 0
  const photoCount = usePhotoCount()
  const hasAllAlbums = albumCount >= MAX_ALBUM_COUNT
  const queuedCount = useQueuedUploads().length
  const isUnused = albumCount === 1 && photoCount + queuedCount === 0

  return (
    <Screen
      title={t('albums.title')}
      subtitle={t('albums.subtitle')}
      query={albumsQuery}
      skeleton={[0, 1].map((index) => (
        <Skeleton key={index} height={CARD_HEIGHT} />
      ))}
      actions={
        <>
          {albumCount > 1 && (
            <IconButton
              icon="swap-vertical-outline"
              label={t('albums.order.albumsTitle')}
              needsConnection
              onPress={() => router.push('/albums/order')}
            />
          )}
          <IconButton
            icon="add"
            variant="primary"
            label={t('albums.form.newTitle')}
            needsConnection
            isDisabled={hasAllAlbums}
            onPress={() => router.push('/albums/new')}
          />
        </>
      }
    >
      {(albums) => (
        <>
          {hasAllAlbums && <Notice message={t('albums.errors.album_limit_reached')} />}
          {photoCount >= MAX_PHOTO_COUNT && <Notice message={t('albums.errors.photo_limit_reached')} />}
          <UploadStatus />
          {isUnused ? (
            <FirstPhotosPrompt albumId={albums[0].id} />
          ) : (
            albums.map((album) => <AlbumCard key={album.id} album={album} />)
          )}
          {photoCount > 0 && (
            <Typography variant="caption" color="textSecondary" align="center">
              {t('albums.usage', { used: photoCount, limit: MAX_PHOTO_COUNT })}
            </Typography>
          )}
        </>
      )}
    </Screen>
  )
}
