import { useLocalSearchParams } from 'expo-router'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import PhotoActions from '@/components/albums/PhotoActions'
import PhotoViewer, { type ViewerParams } from '@/components/albums/PhotoViewer'
import LoadedScreen from '@/components/screen/LoadedScreen'
import { useAlbumPhotos } from '@/hooks/useAlbumPhotos'
import { goBack } from '@/lib/navigation'

export default function ViewerRoute() {
  const { t } = useTranslation()
  const { albumId, photoId, slideshow } = useLocalSearchParams<ViewerParams>()
  const photosQuery = useAlbumPhotos(albumId)
  const isEmpty = photosQuery.data?.length === 0

  useEffect(() => {
    if (isEmpty) goBack()
  }, [isEmpty])

  return (
    <LoadedScreen title={t('albums.title')} query={photosQuery}>
      {(photos) =>
        !isEmpty && (
          <PhotoViewer
            photos={photos}
            initialPhotoId={photoId}
            startsPlaying={Boolean(slideshow)}
            renderActions={({ id }) => <PhotoActions albumId={albumId} photoId={id} />}
          />
        )
      }
    </LoadedScreen>
  )
}
