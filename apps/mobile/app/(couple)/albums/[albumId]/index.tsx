import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import AlbumContent from '@/components/albums/AlbumContent'
import LoadedScreen from '@/components/screen/LoadedScreen'
import { useAlbum } from '@/hooks/useAlbums'

export default function AlbumRoute() {
  const { t } = useTranslation()
  const { albumId } = useLocalSearchParams<{ albumId: string }>()

  return (
    <LoadedScreen title={t('albums.title')} query={useAlbum(albumId)}>
      {(album) => <AlbumContent album={album} />}
    </LoadedScreen>
  )
}
