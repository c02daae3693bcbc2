import { useLocalSearchParams } from 'expo-router'

import InstagramGuide from '@/components/instagram/InstagramGuide'
import InstagramPicker from '@/components/instagram/InstagramPicker'
import { useInstagramArchive } from '@/hooks/useInstagramImport'

export default function InstagramImportScreen() {
  const { albumId } = useLocalSearchParams<{ albumId: string }>()
  const { data: archive, isError, isPending, mutate: pickArchive } = useInstagramArchive()
  if (archive?.photos.length) return <InstagramPicker albumId={albumId} archive={archive} />

  function findProblem() {
    if (isError) return 'damaged'
    if (archive) return archive.videoCount > 0 ? 'onlyVideos' : 'noPhotos'
  }

  return <InstagramGuide problem={findProblem()} isOpening={isPending} onPickArchive={pickArchive} />
}
