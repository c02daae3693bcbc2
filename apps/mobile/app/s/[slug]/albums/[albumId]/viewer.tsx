import { useLocalSearchParams } from 'expo-router'

import PhotoViewer, { type ViewerParams } from '@/components/albums/PhotoViewer'
import AlbumPage from '@/components/guestSite/album/AlbumPage'
import { useGuestAlbum } from '@/hooks/useGuestAlbum'

export default function GuestViewerRoute() {
  const { albumId, photoId, slideshow } = useLocalSearchParams<ViewerParams>()
  const { photos } = useGuestAlbum(albumId)
  if (photos.length === 0) return <AlbumPage albumId={albumId} />

  return <PhotoViewer photos={photos} initialPhotoId={photoId} startsPlaying={Boolean(slideshow)} />
}
