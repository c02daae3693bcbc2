import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { z } from 'zod'

import limits from '@/generated/limits.json'
import { uploadMedia } from '@/lib/api/media'
import * as api from '@/lib/api/music'
import { getErrorCode } from '@/lib/requestError'
import type { LocalFile } from '@/lib/files'
import { invalidateTopics } from '@/lib/queryClient'
import { getServices } from '@/lib/services'
import { buildTextSchema } from '@/lib/validation'

import { useApiMutation } from './useApiMutation'
import { useRecordForm } from './useRecordForm'
import { useReorder } from './useReorder'
import { useSite } from './useSite'

const trackLimits = limits.TrackInputRequest
const trackSchema = z.object({
  title: buildTextSchema(trackLimits.title),
  artist: buildTextSchema(trackLimits.artist),
  stream_url: buildTextSchema(trackLimits.stream_url),
})

export function useTracks() {
  return useQuery(api.buildTracksQuery(useSite().id))
}

export function useTrack(trackId: string) {
  return useQuery({
    ...api.buildTracksQuery(useSite().id),
    select: (tracks) => tracks.find(({ id }) => id === trackId) ?? null,
  })
}

export function useTrackForm(track: api.Track | undefined, onSaved: () => void) {
  const site = useSite()
  return useRecordForm({
    recordId: track?.id,
    topics: ['music'],
    schema: trackSchema,
    defaultValues: { title: track?.title ?? '', artist: track?.artist ?? '', stream_url: track?.stream_url ?? '' },
    createRecord: (values, key) => api.createTrack(site.id, values, key),
    updateRecord: (trackId, changes) => api.updateTrack(site.id, trackId, changes),
    onSaved,
  })
}

export function useDeleteTrack() {
  const site = useSite()
  return useApiMutation(['music'], (trackId: string) => api.deleteTrack(site.id, trackId))
}

export function useReorderTracks() {
  const site = useSite()
  return useReorder<api.Track>(api.buildTracksQuery(site.id).queryKey, (ids) => api.reorderTracks(site.id, ids))
}

export function useSetAutoplay() {
  const site = useSite()
  return useApiMutation(['site'], (isEnabled: boolean) => api.setAutoplay(site.id, isEnabled))
}

/** Uploads the chosen audio files one by one. A file that fails is listed, and the remaining files continue. */
export function useAudioImport() {
  const site = useSite()
  const [activeUpload, setActiveUpload] = useState<{ fileName: string; progress: number } | null>(null)
  const [failures, setFailures] = useState<{ fileName: string; code: string }[]>([])

  async function importFile(file: LocalFile): Promise<void> {
    const showProgress = (progress: number) => setActiveUpload({ fileName: file.name, progress })
    showProgress(0)
    const media = await uploadMedia(site.id, file, { onProgress: showProgress })
    const title = (media.title || file.name.replace(/\.\w+$/, '')).slice(0, trackLimits.title.maxLength)
    await api.createTrack(
      site.id,
      { title, artist: media.artist.slice(0, trackLimits.artist.maxLength), media_id: media.id },
      media.id,
    )
    await invalidateTopics(['music'])
  }

  async function pickAndImport(): Promise<void> {
    const { files } = getServices()
    const pickedFiles = await files.pickDocuments({ mimeTypes: ['audio/*'], allowsMultiple: true })
    setFailures([])
    for (const file of pickedFiles) {
      await importFile(file).catch((error) =>
        setFailures((previousFailures) => [...previousFailures, { fileName: file.name, code: getErrorCode(error) }]),
      )
      files.deleteFile(file)
    }
    setActiveUpload(null)
  }

  return { pickAndImport, activeUpload, failures }
}
