import { isCancel } from 'axios'

import { RequestError } from '@/lib/requestError'
import { type LocalFile, MAX_FILE_BYTES } from '@/lib/files'
import { getServices } from '@/lib/services'

import { httpClient } from './httpClient'
import type { Schema } from './types'

export type UploadedMedia = Schema<'UploadedMedia'>

const STALL_TIMEOUT_MS = 20_000

interface TransferOptions {
  /** Receives the fraction sent, from 0 to 1. */
  onProgress?(fraction: number): void
  /** Aborting rejects with the code `timeout`, as a stall does. */
  controller?: AbortController
}

/** Sends `file` as the multipart field `file`. It times out after 20 seconds without progress, however long it takes. */
export async function postFile<Body>(
  url: string,
  file: LocalFile,
  fields: Record<string, string>,
  { onProgress, controller = new AbortController() }: TransferOptions = {},
): Promise<Body> {
  const form = new FormData()
  Object.entries(fields).forEach(([name, value]) => form.append(name, value))
  getServices().files.appendToForm(form, 'file', file)

  const startStallTimer = () => setTimeout(() => controller.abort(), STALL_TIMEOUT_MS)
  let stallTimer = startStallTimer()
  try {
    const response = await httpClient.postForm<Body>(url, form, {
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: ({ progress = 0 }) => {
        clearTimeout(stallTimer)
        stallTimer = startStallTimer()
        onProgress?.(progress)
      },
    })
    return response.data
  } catch (error) {
    if (!isCancel(error)) throw error
    throw new RequestError(0, { code: 'timeout', detail: `The upload to ${url} was aborted.`, field_errors: {} })
  } finally {
    clearTimeout(stallTimer)
  }
}

/** Uploads a photo or an audio file. Repeating an `uploadId` returns the first upload. */
export async function uploadMedia(
  siteId: string,
  file: LocalFile,
  { uploadId, ...options }: TransferOptions & { uploadId?: string } = {},
): Promise<UploadedMedia> {
  if (file.sizeBytes > MAX_FILE_BYTES) {
    const detail = `sizeBytes ${file.sizeBytes} exceeds ${MAX_FILE_BYTES}.`
    throw new RequestError(413, { code: 'file_too_large', detail, field_errors: {} })
  }
  return postFile('/media', file, { site_id: siteId, ...(uploadId && { upload_id: uploadId }) }, options)
}
