import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import PhotoSorter from '@/components/albums/PhotoSorter'
import Screen from '@/components/screen/Screen'
import { useAlbumPhotos } from '@/hooks/useAlbumPhotos'

export default function PhotoOrderRoute() {
  const { t } = useTranslation()
  const { albumId } = useLocalSearchParams<{ albumId: string }>()

  return (
    <Screen
      title={t('albums.order.photosTitle')}
      subtitle={t('albums.order.photosHint')}
      query={useAlbumPhotos(albumId)}
    >
      {(photos) => <PhotoSorter albumId={albumId} photos={photos} />}
    </Screen>
  )
}
