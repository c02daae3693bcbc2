import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import limits from '@/generated/limits.json'
import { type AlbumPhoto, buildPhotosQuery, deletePhotos, reorderPhotos, updateCaption } from '@/lib/api/albums'
import { confirmAction, showErrorToast, showToast } from '@/lib/feedback'
import { buildTextSchema } from '@/lib/validation'

import { useApiForm } from './useApiForm'
import { useApiMutation } from './useApiMutation'
import { useReorder } from './useReorder'
import { useSite } from './useSite'

const captionFormSchema = z.object({ caption: buildTextSchema(limits.PhotoInputRequest.caption) })

export function useAlbumPhotos(albumId: string) {
  return useQuery(buildPhotosQuery(useSite().id, albumId))
}

export function useAlbumPhoto(albumId: string, photoId: string) {
  return useQuery({
    ...buildPhotosQuery(useSite().id, albumId),
    select: (photos) => photos.find(({ id }) => id === photoId) ?? null,
  })
}

export function useReorderPhotos(albumId: string) {
  const site = useSite()
  return useReorder<AlbumPhoto>(buildPhotosQuery(site.id, albumId).queryKey, (ids) =>
    reorderPhotos(site.id, albumId, ids),
  )
}

export function useDeletePhotos(albumId: string) {
  const { t } = useTranslation()
  const site = useSite()
  const deletion = useApiMutation(['albums'], (ids: string[]) => deletePhotos(site.id, albumId, ids))

  /** Asks first. `onDeleted` runs only after a successful deletion. */
  async function confirmAndDelete(ids: string[], onDeleted?: () => void): Promise<void> {
    const count = ids.length
    const isConfirmed = await confirmAction({
      title: t('albums.deletePhotos.title', { count }),
      message: t('albums.deletePhotos.message'),
      confirmLabel: t('common.delete'),
    })
    if (!isConfirmed) return
    await deletion.mutateAsync(ids).then(() => {
      showToast(t('albums.deletePhotos.done', { count }))
      onDeleted?.()
    }, showErrorToast)
  }

  return { confirmAndDelete, isDeleting: deletion.isPending }
}

export function useCaptionForm(photo: AlbumPhoto, onSaved: () => void) {
  const site = useSite()
  const update = useApiMutation(['albums'], (caption: string) => updateCaption(site.id, photo.id, caption))
  return useApiForm({
    schema: captionFormSchema,
    defaultValues: { caption: photo.caption },
    save: ({ caption }) => update.mutateAsync(caption),
    onSaved,
  })
}
