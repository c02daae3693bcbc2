import { useLocalSearchParams } from 'expo-router'

import InstagramGuide from '@/components/instagram/InstagramGuide'
import InstagramPicker from '@/components/instagram/InstagramPicker'
import { useInstagramArchive } from '@/hooks/useInstagramImport'

export default function InstagramImportRoute() {
  const { albumId } = useLocalSearchParams<{ albumId: string }>()
  const { data: archive, isError, isPending, mutate: pickArchive } = useInstagramArchive()
  if (archive?.photos.length) return <InstagramPicker albumId={albumId} archive={archive} />

  function findErrorKey() {
    if (isError) return 'damaged'
    if (archive) return archive.videoCount > 0 ? 'onlyVideos' : 'noPhotos'
  }

  return <InstagramGuide errorKey={findErrorKey()} isOpening={isPending} onPickArchive={pickArchive} />
}
