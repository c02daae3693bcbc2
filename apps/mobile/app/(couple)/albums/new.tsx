import AlbumEditor from '@/components/albums/AlbumEditor'

export default function NewAlbumScreen() {
  return <AlbumEditor />
}
