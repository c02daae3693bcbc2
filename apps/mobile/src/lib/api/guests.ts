import { queryOptions } from '@tanstack/react-query'

import limits from '@/generated/limits.json'

import { fetchAllPages, sendRequest, shareDownload } from './request'
import type { Schema } from './types'

export type Guest = Schema<'Guest'>
type GuestInput = Schema<'GuestInputRequest'>
type GuestChanges = Schema<'PatchedGuestChangesRequest'>
export type RsvpCounts = Schema<'RsvpCounts'>
export type RsvpInput = Schema<'RsvpInputRequest'>
export type RsvpRecord = Schema<'RsvpRecord'>

export interface GuestExport {
  kind: 'guests' | 'caterer'
  file_format: 'xlsx' | 'csv'
}

export const MAX_GUEST_COUNT = limits.site.maxGuestCount

/** The whole list, in the alphabetical order of the site's locale, so that search and filters work offline. */
export function buildGuestsQuery(siteId: string) {
  return queryOptions({
    queryKey: ['guests', siteId],
    queryFn: () => fetchAllPages('/sites/{site_id}/guests', { params: { site_id: siteId } }),
  })
}

export function buildRsvpRecordsQuery(siteId: string, guestId: string) {
  return queryOptions({
    queryKey: ['guests', siteId, 'answers', guestId],
    queryFn: () =>
      fetchAllPages('/sites/{site_id}/guests/{guest_id}/answers', { params: { site_id: siteId, guest_id: guestId } }),
  })
}

export function createGuest(siteId: string, body: GuestInput, idempotencyKey: string): Promise<Guest> {
  return sendRequest('post', '/sites/{site_id}/guests', { params: { site_id: siteId }, body, idempotencyKey })
}

export function updateGuest(siteId: string, guestId: string, body: GuestChanges): Promise<Guest> {
  return sendRequest('patch', '/sites/{site_id}/guests/{guest_id}', {
    params: { site_id: siteId, guest_id: guestId },
    body,
  })
}

export function recordRsvp(siteId: string, guestId: string, body: RsvpInput): Promise<Guest> {
  return sendRequest('post', '/sites/{site_id}/guests/{guest_id}/answers', {
    params: { site_id: siteId, guest_id: guestId },
    body,
  })
}

export function regroupGuests(siteId: string, guestIds: string[], group: string): Promise<void> {
  return sendRequest('post', '/sites/{site_id}/guests/regroup', {
    params: { site_id: siteId },
    body: { guest_ids: guestIds, group },
  })
}

export function deleteGuests(siteId: string, guestIds: string[]): Promise<void> {
  return sendRequest('post', '/sites/{site_id}/guests/delete', {
    params: { site_id: siteId },
    body: { guest_ids: guestIds },
  })
}

export function shareGuestExport(siteId: string, query: GuestExport, fileName: string): Promise<void> {
  return shareDownload('/sites/{site_id}/guests/export', { params: { site_id: siteId }, query, fileName })
}
