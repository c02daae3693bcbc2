import { queryOptions } from '@tanstack/react-query'

import { fetchAllPages, sendRequest } from './request'
import type { Schema } from './types'

export type WeddingEvent = Schema<'Event'>
export type EventInput = Schema<'EventInputRequest'>

export function buildEventsQuery(siteId: string) {
  return queryOptions({
    queryKey: ['events', siteId],
    queryFn: () => fetchAllPages('/sites/{site_id}/events', { params: { site_id: siteId } }),
  })
}

export function createEvent(siteId: string, body: EventInput, idempotencyKey: string): Promise<WeddingEvent> {
  return sendRequest('post', '/sites/{site_id}/events', { params: { site_id: siteId }, body, idempotencyKey })
}

export function updateEvent(siteId: string, eventId: string, body: Partial<EventInput>): Promise<WeddingEvent> {
  return sendRequest('patch', '/sites/{site_id}/events/{event_id}', {
    params: { site_id: siteId, event_id: eventId },
    body,
  })
}

export function deleteEvent(siteId: string, eventId: string): Promise<void> {
  return sendRequest('delete', '/sites/{site_id}/events/{event_id}', { params: { site_id: siteId, event_id: eventId } })
}
