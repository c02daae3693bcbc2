import { queryOptions } from '@tanstack/react-query'

import limits from '@/generated/limits.json'

import { fetchAllPages, sendRequest } from './request'
import type { Schema } from './types'

export type Track = Schema<'Track'>
type TrackInput = Schema<'TrackInputRequest'>

export const MAX_TRACK_COUNT = limits.site.maxTrackCount

export function buildTracksQuery(siteId: string) {
  return queryOptions({
    queryKey: ['music', siteId],
    queryFn: () => fetchAllPages('/sites/{site_id}/tracks', { params: { site_id: siteId } }),
  })
}

export function createTrack(siteId: string, body: TrackInput, idempotencyKey: string): Promise<Track> {
  return sendRequest('post', '/sites/{site_id}/tracks', { params: { site_id: siteId }, body, idempotencyKey })
}

export function updateTrack(siteId: string, trackId: string, body: Partial<TrackInput>): Promise<Track> {
  return sendRequest('patch', '/sites/{site_id}/tracks/{track_id}', {
    params: { site_id: siteId, track_id: trackId },
    body,
  })
}

export function deleteTrack(siteId: string, trackId: string): Promise<void> {
  return sendRequest('delete', '/sites/{site_id}/tracks/{track_id}', { params: { site_id: siteId, track_id: trackId } })
}

export function reorderTracks(siteId: string, ids: string[]): Promise<void> {
  return sendRequest('put', '/sites/{site_id}/tracks/order', { params: { site_id: siteId }, body: { ids } })
}

export function setAutoplay(siteId: string, isEnabled: boolean): Promise<void> {
  return sendRequest('put', '/sites/{site_id}/music-autoplay', {
    params: { site_id: siteId },
    body: { music_autoplay: isEnabled },
  })
}
