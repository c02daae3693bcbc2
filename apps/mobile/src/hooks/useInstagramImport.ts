import { useMutation, useQuery } from '@tanstack/react-query'
import { useEffect, useState } from 'react'

import { queueAndSend } from '@/lib/api/uploadWorker'
import type { LocalFile } from '@/lib/files'
import { type InstagramPhoto, openInstagramArchive } from '@/lib/instagramArchive'
import { TRANSIENT_QUERY } from '@/lib/queryClient'
import { getServices } from '@/lib/services'

import { useSite } from './useSite'

const ZIP_MIME_TYPES = ['application/zip', 'application/x-zip-compressed']

/** Picks and opens an export. The picker's copy holds private messages, so it is deleted when the screen is left. */
export function useInstagramArchive() {
  const [zipFile, setZipFile] = useState<LocalFile>()

  useEffect(() => {
    if (!zipFile) return
    const { files } = getServices()
    return () => [zipFile, ...files.listFiles('imports')].forEach(files.deleteFile)
  }, [zipFile])

  return useMutation({
    mutationFn: async () => {
      const [file] = await getServices().files.pickDocuments({ mimeTypes: ZIP_MIME_TYPES })
      setZipFile(file)
      return file ? openInstagramArchive(file) : null
    },
  })
}

/** Unpacks one photo for display. A tile that scrolls away cancels its unpacking. */
export function useUnpackedPhoto(photo: InstagramPhoto) {
  return useQuery({
    ...TRANSIENT_QUERY,
    queryKey: ['instagramPhoto', photo.id],
    queryFn: async ({ signal }) => {
      const { files } = getServices()
      return files.findFile('imports', photo.id) ?? files.writeFile(await photo.readBytes(signal), 'imports', photo.id)
    },
    networkMode: 'always',
    gcTime: 0,
  })
}

export function useQueueInstagramPhotos(albumId: string) {
  const site = useSite()
  return useMutation({
    mutationFn: async (photos: InstagramPhoto[]) => {
      for (const { id: photoId, name, caption, readBytes } of photos) {
        // The same id at a second import makes the server return the first photo instead of adding a copy.
        const id = `${albumId}-${photoId}`
        const upload = { id, siteId: site.id, albumId, fileName: name, caption, source: 'instagram' } as const
        await queueAndSend(upload, async () => getServices().files.writeFile(await readBytes(), 'uploads', id))
      }
    },
  })
}
