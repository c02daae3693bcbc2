import { useQuery } from '@tanstack/react-query'
import { z } from 'zod'

import limits from '@/generated/limits.json'
import {
  type Album,
  type AlbumChanges,
  buildAlbumsQuery,
  createAlbum,
  deleteAlbum,
  reorderAlbums,
  updateAlbum,
} from '@/lib/api/albums'
import { cancelUploads } from '@/lib/api/uploadWorker'
import { ALBUM_STYLES } from '@/lib/photoRows'
import { uploadQueue$ } from '@/lib/uploadQueue'
import { buildTextSchema } from '@/lib/validation'

import { useApiMutation } from './useApiMutation'
import { useRecordForm } from './useRecordForm'
import { useReorder } from './useReorder'
import { useSite } from './useSite'

const albumFormSchema = z.object({
  title: buildTextSchema(limits.AlbumInputRequest.title),
  style: z.enum(ALBUM_STYLES),
})

export function useAlbums() {
  return useQuery(buildAlbumsQuery(useSite().id))
}

export function usePhotoCount(): number {
  return useAlbums().data?.reduce((sum, album) => sum + album.photo_count, 0) ?? 0
}

export function useAlbum(albumId: string) {
  return useQuery({
    ...buildAlbumsQuery(useSite().id),
    select: (albums) => albums.find(({ id }) => id === albumId) ?? null,
  })
}

export function useUpdateAlbum() {
  const site = useSite()
  return useApiMutation(['albums'], ({ id, ...changes }: AlbumChanges & { id: string }) =>
    updateAlbum(site.id, id, changes),
  )
}

export function useAlbumForm(album: Album | undefined, onSaved: (album: Album) => void) {
  const site = useSite()
  return useRecordForm({
    recordId: album?.id,
    topics: ['albums'],
    schema: albumFormSchema,
    defaultValues: { title: album?.title ?? '', style: album?.style ?? 'mosaic' },
    createRecord: (values, key) => createAlbum(site.id, values, key),
    updateRecord: (albumId, changes) => updateAlbum(site.id, albumId, changes),
    onSaved,
  })
}

export function useDeleteAlbum() {
  const site = useSite()
  return useApiMutation(['albums'], async (albumId: string) => {
    await deleteAlbum(site.id, albumId)
    cancelUploads(uploadQueue$.uploads.peek().flatMap((upload) => (upload.albumId === albumId ? upload.id : [])))
  })
}

export function useReorderAlbums() {
  const site = useSite()
  return useReorder<Album>(buildAlbumsQuery(site.id).queryKey, (ids) => reorderAlbums(site.id, ids))
}
