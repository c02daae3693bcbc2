import { queryOptions } from '@tanstack/react-query'

import { TRANSIENT_QUERY } from '@/lib/queryClient'

import { fetchAllPages, sendRequest } from './request'
import type { Schema } from './types'

export type Mailing = Schema<'Mailing'>
export type MailingInput = Schema<'MailingInputRequest'>
export type MailingPreview = Schema<'MailingPreview'>
export type MessageKind = Mailing['kind']
export type Delivery = Schema<'Delivery'>

const PROGRESS_INTERVAL_MS = 1500
const RECENT_MAILING_COUNT = 5

export function buildMailingPreviewQuery(siteId: string, kind: MessageKind) {
  return queryOptions({
    ...TRANSIENT_QUERY,
    queryKey: ['guests', siteId, 'mailingPreview', kind],
    queryFn: () =>
      sendRequest('get', '/sites/{site_id}/mailings/preview', { params: { site_id: siteId }, query: { kind } }),
    staleTime: 0,
  })
}

export function buildRecentMailingsQuery(siteId: string) {
  return queryOptions({
    queryKey: ['guests', siteId, 'mailings'],
    queryFn: () =>
      sendRequest('get', '/sites/{site_id}/mailings', {
        params: { site_id: siteId },
        query: { page_size: RECENT_MAILING_COUNT },
      }),
  })
}

/** Polls while `counts.sending` is above zero. */
export function buildMailingQuery(siteId: string, mailingId: string) {
  return queryOptions({
    queryKey: ['guests', siteId, 'mailings', mailingId],
    queryFn: () =>
      sendRequest('get', '/sites/{site_id}/mailings/{mailing_id}', {
        params: { site_id: siteId, mailing_id: mailingId },
      }),
    refetchInterval: (query) => (query.state.data?.counts.sending ? PROGRESS_INTERVAL_MS : false),
  })
}

export function buildDeliveriesQuery(siteId: string, guestId: string) {
  return queryOptions({
    queryKey: ['guests', siteId, 'deliveries', guestId],
    queryFn: () =>
      fetchAllPages('/sites/{site_id}/guests/{guest_id}/deliveries', {
        params: { site_id: siteId, guest_id: guestId },
      }),
  })
}

export function buildWhatsappMessageQuery(siteId: string, guestId: string, kind: MessageKind) {
  return queryOptions({
    ...TRANSIENT_QUERY,
    queryKey: ['guests', siteId, 'whatsappMessage', guestId, kind],
    queryFn: () =>
      sendRequest('get', '/sites/{site_id}/guests/{guest_id}/whatsapp-message', {
        params: { site_id: siteId, guest_id: guestId },
        query: { kind },
      }),
  })
}

export function createMailing(siteId: string, body: MailingInput, idempotencyKey: string): Promise<Mailing> {
  return sendRequest('post', '/sites/{site_id}/mailings', { params: { site_id: siteId }, body, idempotencyKey })
}

export function sendTestEmail(siteId: string, body: Schema<'TestEmailInputRequest'>): Promise<void> {
  return sendRequest('post', '/sites/{site_id}/mailings/test', { params: { site_id: siteId }, body })
}

export function recordWhatsappDelivery(siteId: string, guestId: string, kind: MessageKind): Promise<Delivery> {
  return sendRequest('post', '/sites/{site_id}/guests/{guest_id}/whatsapp-message', {
    params: { site_id: siteId, guest_id: guestId },
    body: { kind },
  })
}

export function deleteWhatsappDelivery(siteId: string, deliveryId: string): Promise<void> {
  return sendRequest('delete', '/sites/{site_id}/whatsapp-deliveries/{delivery_id}', {
    params: { site_id: siteId, delivery_id: deliveryId },
  })
}
