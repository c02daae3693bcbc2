/** Sends the queued photos one at a time, so that the album keeps the order in which they were picked. */
import { RequestError, getErrorCode } from '@/lib/requestError'
import { isOnline$ } from '@/lib/connectivity'
import { invalidateTopics, queryClient } from '@/lib/queryClient'
import {
  activeUpload$,
  enqueueUpload,
  findUpload,
  findUploadFile,
  type NewUpload,
  postponeUpload,
  type QueuedUpload,
  recordFailure,
  removeUploads,
  setUploadMediaId,
  uploadPause$,
  uploadQueue$,
} from '@/lib/uploadQueue'

import { addPhoto, buildPhotosQuery } from './albums'
import { uploadMedia } from './media'

const LIMIT_CODES = ['photo_limit_reached', 'storage_full']
const PERMANENT_STATUSES = [400, 403, 404, 413, 415]

let currentRun: Promise<void> | null = null
let activeController: AbortController | undefined

/** Sends what is queued, even during a backoff. Resolves when the queue is empty or has to wait again. */
export function sendQueuedUploads(): Promise<void> {
  currentRun ??= drainQueue().finally(() => (currentRun = null))
  return currentRun
}

/** Takes the arguments of `enqueueUpload`, and resolves once the upload is queued, without waiting for the network. */
export async function queueAndSend(upload: NewUpload, saveFile: () => Promise<unknown>): Promise<void> {
  await enqueueUpload(upload, saveFile)
  if (isOnline$.peek() && !uploadPause$.retryAt.peek()) void sendQueuedUploads()
}

export function cancelUploads(uploadIds: string[]): void {
  removeUploads(uploadIds)
  if (uploadIds.some((id) => id === activeUpload$.id.peek())) activeController?.abort()
  if (uploadQueue$.uploads.peek().length === 0) uploadPause$.set({ failureCount: 0 })
}

async function drainQueue(): Promise<void> {
  uploadPause$.set(({ failureCount }) => ({ failureCount }))
  if (!getNextUpload()) return
  for (let upload = getNextUpload(); upload; upload = getNextUpload()) {
    activeUpload$.set({ id: upload.id, progress: 0 })
    try {
      await sendUpload(upload)
    } catch (error) {
      if (findUpload(upload.id)) handleFailure(upload, error)
    }
  }
  activeUpload$.set({ id: null, progress: 0 })
  void invalidateTopics(['albums'])
}

function getNextUpload(): QueuedUpload | undefined {
  const { retryAt, limitCode } = uploadPause$.peek()
  return retryAt || limitCode ? undefined : uploadQueue$.uploads.peek()[0]
}

async function sendUpload(upload: QueuedUpload): Promise<void> {
  const { id, siteId, albumId, caption, source } = upload
  const mediaId = upload.mediaId ?? (await sendFile(upload))
  const photo = await addPhoto(siteId, albumId, { media_id: mediaId, caption, source })
  queryClient.setQueryData(buildPhotosQuery(siteId, albumId).queryKey, (photos) =>
    photos?.some((listedPhoto) => listedPhoto.id === photo.id) ? photos : photos?.concat(photo),
  )
  removeUploads([id])
  uploadPause$.set({ failureCount: 0 })
}

async function sendFile({ id, siteId }: QueuedUpload): Promise<string> {
  const file = findUploadFile(id)
  if (!file)
    throw new RequestError(404, { code: 'photo_unreadable', detail: `File ${id} is missing.`, field_errors: {} })
  activeController = new AbortController()
  const media = await uploadMedia(siteId, file, {
    uploadId: id,
    controller: activeController,
    onProgress: (progress) => activeUpload$.progress.set(progress),
  })
  setUploadMediaId(id, media.id)
  return media.id
}

function handleFailure(upload: QueuedUpload, error: unknown): void {
  const code = getErrorCode(error)
  if (LIMIT_CODES.includes(code)) {
    uploadPause$.set({ failureCount: 0, limitCode: code })
  } else if (code === 'media_not_found' && upload.mediaId) {
    // The server deletes a file that stays outside any album for a day, so the file is sent again.
    setUploadMediaId(upload.id, undefined)
  } else if (error instanceof RequestError && PERMANENT_STATUSES.includes(error.status)) {
    // A reverse proxy refuses a large body with its own page, which has no error code.
    const isProxyRefusal = error.status === 413 && code === 'unknown'
    removeUploads([upload.id])
    recordFailure(upload, isProxyRefusal ? 'file_too_large' : code)
  } else {
    postponeUpload(upload.id)
  }
}
