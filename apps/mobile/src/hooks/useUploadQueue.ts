import { useSelector } from '@legendapp/state/react'
import { randomUUID } from 'expo-crypto'
import { useEffect } from 'react'
import { AppState } from 'react-native'

import { MAX_PHOTO_COUNT } from '@/lib/api/albums'
import { queueAndSend, sendQueuedUploads } from '@/lib/api/uploadWorker'
import { getServices } from '@/lib/services'
import { activeUpload$, deleteOrphanedUploadFiles, uploadPause$, uploadQueue$ } from '@/lib/uploadQueue'

import { usePhotoCount } from './useAlbums'
import { useIsOnline } from './useConnection'
import { usePhotoPicker } from './usePhotoUpload'
import { useSite } from './useSite'
import { useIsSignedIn } from './useUser'

export function useQueuedUploads() {
  return useSelector(() => uploadQueue$.uploads.get())
}

export function useUploadFailures() {
  return useSelector(() => uploadQueue$.failures.get())
}

export function useUploadPause() {
  return useSelector(uploadPause$)
}

/** The fraction sent, or null while another upload is active. */
export function useUploadProgress(uploadId: string): number | null {
  return useSelector(() => (activeUpload$.id.get() === uploadId ? activeUpload$.progress.get() : null))
}

/** How many more photos the site takes, counting those in the queue. */
export function useRemainingPhotoCount(): number {
  const photoCount = usePhotoCount()
  const queuedCount = useSelector(() => uploadQueue$.uploads.get().length)
  return Math.max(0, MAX_PHOTO_COUNT - photoCount - queuedCount)
}

export function useLibraryUpload(albumId: string) {
  const site = useSite()
  const remainingCount = useRemainingPhotoCount()
  const { pickPhotos, errorCode, setErrorCode } = usePhotoPicker()

  async function pickAndEnqueue(): Promise<void> {
    if (remainingCount === 0) return setErrorCode('photo_limit_reached')
    const { files } = getServices()
    for (const file of await pickPhotos(remainingCount)) {
      const id = randomUUID()
      const upload = { id, siteId: site.id, albumId, fileName: file.name, caption: '', source: 'upload' } as const
      await queueAndSend(upload, () => files.copyFile(file, 'uploads', id))
    }
  }

  return { pickAndEnqueue, errorCode }
}

/** Runs the queue at launch, on reconnecting, on returning to the foreground and after each backoff. */
export function useUploadScheduler(): void {
  const isSignedIn = useIsSignedIn()
  const isOnline = useIsOnline()
  const retryAt = useSelector(uploadPause$.retryAt)

  useEffect(deleteOrphanedUploadFiles, [isSignedIn])

  useEffect(() => {
    if (!isOnline) return
    void sendQueuedUploads()
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && sendQueuedUploads())
    return () => subscription.remove()
  }, [isOnline])

  useEffect(() => {
    if (!isOnline || !retryAt) return
    const timer = setTimeout(sendQueuedUploads, retryAt - Date.now())
    return () => clearTimeout(timer)
  }, [isOnline, retryAt])
}
