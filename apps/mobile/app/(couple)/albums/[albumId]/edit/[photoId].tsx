import { Stack, useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import PhotoEditor from '@/components/photoEditor/PhotoEditor'
import LoadedScreen from '@/components/screen/LoadedScreen'
import { useAlbumPhoto } from '@/hooks/useAlbumPhotos'

export default function PhotoEditorRoute() {
  const { t } = useTranslation()
  const { albumId, photoId } = useLocalSearchParams<{ albumId: string; photoId: string }>()

  return (
    <>
      {/* The swipe that goes back would take the drags of the crop's left handles. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <LoadedScreen title={t('albums.editor.title')} query={useAlbumPhoto(albumId, photoId)}>
        {(photo) => <PhotoEditor photo={photo} />}
      </LoadedScreen>
    </>
  )
}
