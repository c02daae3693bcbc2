import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import AlbumEditor from '@/components/albums/AlbumEditor'
import LoadedScreen from '@/components/screen/LoadedScreen'
import { useAlbum } from '@/hooks/useAlbums'

export default function AlbumSettingsRoute() {
  const { t } = useTranslation()
  const { albumId } = useLocalSearchParams<{ albumId: string }>()

  return (
    <LoadedScreen title={t('albums.form.editTitle')} query={useAlbum(albumId)}>
      {(album) => <AlbumEditor album={album} />}
    </LoadedScreen>
  )
}
