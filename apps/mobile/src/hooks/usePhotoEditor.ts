import { useQuery } from '@tanstack/react-query'
import { useEffect, useState } from 'react'

import {
  type AlbumPhoto,
  buildFilterPreviewQuery,
  buildFilterThumbnailsQuery,
  editPhoto,
  type PhotoEdit,
} from '@/lib/api/albums'
import { showErrorToast } from '@/lib/feedback'
import { goBack } from '@/lib/navigation'
import {
  type AspectPreset,
  type Crop,
  fitCrop,
  getRotatedSize,
  isSameEdit,
  NEUTRAL_EDIT,
  rotateEdit,
} from '@/lib/photoEdit'

import { useApiMutation } from './useApiMutation'
import { useDiscardGuard } from './useDiscardGuard'
import { useSite } from './useSite'

/** The draft of an edit, always relative to the original. Saving leaves the screen. */
export function usePhotoEditor(photo: AlbumPhoto) {
  const site = useSite()
  const savedEdit = photo.edit ?? NEUTRAL_EDIT
  const original = photo.original ?? photo
  const [edit, setEdit] = useState(savedEdit)
  const [preset, setPreset] = useState<AspectPreset | null>(null)

  const thumbnailsQuery = useQuery(buildFilterThumbnailsQuery(site.id, photo.id))
  const hasFilter = edit.filter_id !== NEUTRAL_EDIT.filter_id
  const previewQuery = useQuery({ ...buildFilterPreviewQuery(site.id, photo.id, edit.filter_id), enabled: hasFilter })
  const preview = previewQuery.data ?? thumbnailsQuery.data?.find(({ filter_id }) => filter_id === edit.filter_id)

  const saving = useApiMutation(['albums'], (newEdit: PhotoEdit) => editPhoto(site.id, photo.id, newEdit))
  const hasChanges = !isSameEdit(edit, savedEdit)
  useDiscardGuard(hasChanges && !saving.isSuccess)
  useEffect(() => {
    if (saving.isSuccess) goBack()
  }, [saving.isSuccess])

  function replaceEdit(newEdit: PhotoEdit, newPreset: AspectPreset | null): void {
    setEdit(newEdit)
    setPreset(newPreset)
  }

  function choosePreset(newPreset: AspectPreset | null): void {
    const crop = newPreset ? fitCrop(getRotatedSize(original, edit.rotation), newPreset) : edit.crop
    replaceEdit({ ...edit, crop }, newPreset)
  }

  return {
    original,
    edit,
    preset,
    thumbnailsQuery,
    /** The original under the chosen filter, when there is one. */
    filteredUri: hasFilter ? preview?.data_uri : undefined,
    hasChanges,
    isSaving: saving.isPending,
    canRestore: !isSameEdit(edit, NEUTRAL_EDIT),
    choosePreset,
    setCrop: (crop: Crop) => setEdit((currentEdit) => ({ ...currentEdit, crop })),
    chooseFilter: (filterId: PhotoEdit['filter_id']) => setEdit({ ...edit, filter_id: filterId }),
    rotatePhoto: () => replaceEdit(rotateEdit(edit), null),
    restoreOriginal: () => replaceEdit(NEUTRAL_EDIT, null),
    saveEdit: () => saving.mutate(edit, { onError: showErrorToast }),
  }
}
