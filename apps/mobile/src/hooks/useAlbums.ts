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
import type { Schema } from '@/lib/api/types'
import { cancelUploads } from '@/lib/api/uploadWorker'
import { ALBUM_STYLES } from '@/lib/photoRows'
import { uploadQueue$ } from '@/lib/uploadQueue'
import { buildTextSchema } from '@/lib/validation'

import { useApiForm } from './useApiForm'
import { useApiMutation } from './useApiMutation'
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
  const creation = useApiMutation(['albums'], (input: Schema<'AlbumInputRequest'>, key) =>
    createAlbum(site.id, input, key),
  )
  const update = useUpdateAlbum()

  return useApiForm({
    schema: albumFormSchema,
    defaultValues: { title: album?.title ?? '', style: album?.style ?? 'mosaic' },
    save: (values, changes) =>
      album ? update.mutateAsync({ id: album.id, ...changes }) : creation.mutateAsync(values),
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
