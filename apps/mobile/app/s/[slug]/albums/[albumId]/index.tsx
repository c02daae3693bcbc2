import { useLocalSearchParams } from 'expo-router'

import AlbumPage from '@/components/guestSite/album/AlbumPage'

export default function GuestAlbumRoute() {
  const { albumId } = useLocalSearchParams<{ albumId: string }>()
  return <AlbumPage albumId={albumId} />
}
