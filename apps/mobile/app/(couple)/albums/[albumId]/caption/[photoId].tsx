import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import CaptionEditor from '@/components/albums/CaptionEditor'
import LoadedScreen from '@/components/screen/LoadedScreen'
import { useAlbumPhoto } from '@/hooks/useAlbumPhotos'

export default function CaptionRoute() {
  const { t } = useTranslation()
  const { albumId, photoId } = useLocalSearchParams<{ albumId: string; photoId: string }>()

  return (
    <LoadedScreen title={t('albums.photo.caption')} query={useAlbumPhoto(albumId, photoId)}>
      {(photo) => <CaptionEditor photo={photo} />}
    </LoadedScreen>
  )
}
