/** The photos that wait to be sent. lib/api/uploadWorker.ts sends them. */
import { observable } from '@legendapp/state'

import type { components } from '@/generated/api'

import type { LocalFile } from './files'
import { createPersistentState } from './persistentState'
import { getServices } from './services'

const FIRST_RETRY_DELAY_MS = 2000
const MAX_RETRY_DELAY_MS = 5 * 60_000
// An upload then moves to the end of the queue, so that it cannot block the others.
const MAX_CONSECUTIVE_FAILURES = 3

export interface NewUpload {
  /** The server's `upload_id`, and the name of the copy in the `uploads` directory. */
  id: string
  siteId: string
  albumId: string
  fileName: string
  caption: string
  source: components['schemas']['Photo']['source']
}

export interface QueuedUpload extends NewUpload {
  /** Set once the file is on the server, so that a retry only adds it to the album. */
  mediaId?: string
}

export interface UploadFailure {
  id: string
  fileName: string
  code: string
}

interface UploadQueue {
  uploads: QueuedUpload[]
  failures: UploadFailure[]
}

export const uploadQueue$ = createPersistentState<UploadQueue>('userStorage', 'uploadQueue', {
  uploads: [],
  failures: [],
})

/** Why the queue waits: for `retryAt`, or, when `limitCode` says that the site is full, for the user. */
export const uploadPause$ = observable<{ failureCount: number; retryAt?: number; limitCode?: string }>({
  failureCount: 0,
})

export const activeUpload$ = observable<{ id: string | null; progress: number }>({ id: null, progress: 0 })

export function getRetryDelayMs(failureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS)
}

export function findUpload(uploadId: string): QueuedUpload | undefined {
  return uploadQueue$.uploads.peek().find(({ id }) => id === uploadId)
}

export function findUploadFile(uploadId: string): LocalFile | null {
  return getServices().files.findFile('uploads', uploadId)
}

/** `saveFile` puts the file in the `uploads` directory under `upload.id`. If it throws, the user is told. */
export async function enqueueUpload(upload: NewUpload, saveFile: () => Promise<unknown>): Promise<void> {
  if (findUpload(upload.id)) return
  try {
    await saveFile()
  } catch {
    return recordFailure(upload, 'photo_unreadable')
  }
  uploadQueue$.uploads.set((uploads) => [...uploads, upload])
}

export function setUploadMediaId(uploadId: string, mediaId: string | undefined): void {
  uploadQueue$.uploads.set((uploads) => uploads.map((item) => (item.id === uploadId ? { ...item, mediaId } : item)))
}

export function postponeUpload(uploadId: string): void {
  const failureCount = uploadPause$.failureCount.peek() + 1
  uploadPause$.set({ failureCount, retryAt: Date.now() + getRetryDelayMs(failureCount) })
  if (failureCount % MAX_CONSECUTIVE_FAILURES !== 0) return
  uploadQueue$.uploads.set((uploads) => [
    ...uploads.filter(({ id }) => id !== uploadId),
    ...uploads.filter(({ id }) => id === uploadId),
  ])
}

export function removeUploads(uploadIds: string[]): void {
  const removedIds = new Set(uploadIds)
  uploadQueue$.uploads.set((uploads) => uploads.filter(({ id }) => !removedIds.has(id)))
  for (const file of uploadIds.map(findUploadFile)) {
    if (file) getServices().files.deleteFile(file)
  }
}

export function recordFailure({ id, fileName }: NewUpload, code: string): void {
  uploadQueue$.failures.set((failures) => [...failures.filter((failure) => failure.id !== id), { id, fileName, code }])
}

export function dismissFailures(): void {
  uploadQueue$.failures.set([])
}

/** Deletes the copies that no upload refers to: after a sign-out, or a crash between copying and queueing. */
export function deleteOrphanedUploadFiles(): void {
  const { files } = getServices()
  const uploadIds = new Set(uploadQueue$.uploads.peek().map(({ id }) => id))
  for (const file of files.listFiles('uploads')) {
    if (!uploadIds.has(file.name)) files.deleteFile(file)
  }
}
