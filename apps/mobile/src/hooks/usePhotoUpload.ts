import { useState } from 'react'

import { type UploadedMedia, uploadMedia } from '@/lib/api/media'
import { getErrorCode } from '@/lib/requestError'
import type { LocalFile } from '@/lib/files'
import { getServices } from '@/lib/services'

import { useSite } from './useSite'

/** Opens the photo library. After a refusal or a failure `pickPhotos` resolves to no files and `errorCode` is set. */
export function usePhotoPicker() {
  const [errorCode, setErrorCode] = useState<string>()

  async function pickPhotos(maxCount: number): Promise<LocalFile[]> {
    setErrorCode(undefined)
    try {
      const files = await getServices().files.pickPhotos(maxCount)
      if (files !== 'denied') return files
      setErrorCode('photo_access_denied')
    } catch {
      setErrorCode('photo_unreadable')
    }
    return []
  }

  return { pickPhotos, errorCode, setErrorCode }
}

/** Picks one photo and uploads it at once, for a cover or a gift. Album photos go through the queue instead. */
export function usePhotoUpload() {
  const site = useSite()
  const { pickPhotos, errorCode, setErrorCode } = usePhotoPicker()
  const [isUploading, setIsUploading] = useState(false)
  const [progress, setProgress] = useState(0)

  /** Resolves to null when the user cancels, or when `errorCode` is set. */
  async function pickAndUpload(): Promise<UploadedMedia | null> {
    const [file] = await pickPhotos(1)
    if (!file) return null
    setProgress(0)
    setIsUploading(true)
    try {
      return await uploadMedia(site.id, file, { onProgress: setProgress })
    } catch (error) {
      setErrorCode(getErrorCode(error))
      return null
    } finally {
      setIsUploading(false)
    }
  }

  return { pickAndUpload, isUploading, progress, errorCode }
}
