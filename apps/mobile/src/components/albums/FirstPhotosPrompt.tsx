import UploadErrorNotice from '@/components/media/UploadErrorNotice'
import { useLibraryUpload } from '@/hooks/useUploadQueue'

import NoPhotosState from './NoPhotosState'

/** Fills the default album from the album list, while it is the only album and is empty. */
export default function FirstPhotosPrompt({ albumId }: { albumId: string }) {
  const { pickAndEnqueue, errorCode } = useLibraryUpload(albumId)
  return (
    <>
      <UploadErrorNotice code={errorCode} />
      <NoPhotosState albumId={albumId} onPickPhotos={pickAndEnqueue} />
    </>
  )
}
