import AlbumEditor from '@/components/albums/AlbumEditor'

export default function NewAlbumRoute() {
  return <AlbumEditor />
}
