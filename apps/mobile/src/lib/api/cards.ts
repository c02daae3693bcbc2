import { queryOptions } from '@tanstack/react-query'

import { TRANSIENT_QUERY } from '@/lib/queryClient'

import { sendRequest } from './request'
import type { Schema } from './types'

export type CardKind = keyof Schema<'SiteCards'>
export type WeddingCard = Schema<'Card'>

export const CARD_KINDS: CardKind[] = ['save_the_date', 'invitation']

/** The invitation also shows the first event, so this is refetched whenever its screen opens. */
export function buildCardsQuery(siteId: string) {
  return queryOptions({
    queryKey: ['site', siteId, 'cards'],
    queryFn: () => sendRequest('get', '/sites/{site_id}/cards', { params: { site_id: siteId } }),
    staleTime: 0,
  })
}

export function buildGuestCardQuery(siteId: string, guestId: string) {
  const params = { site_id: siteId, guest_id: guestId }
  return queryOptions({
    queryKey: ['site', siteId, 'guest-card', guestId],
    queryFn: () => sendRequest('get', '/sites/{site_id}/guests/{guest_id}/card', { params }),
    staleTime: 0,
    ...TRANSIENT_QUERY,
  })
}

export function updateCardWording(
  siteId: string,
  kind: CardKind,
  body: Schema<'PatchedCardWordingInputRequest'>,
): Promise<WeddingCard> {
  return sendRequest('patch', '/sites/{site_id}/cards/{kind}', { params: { site_id: siteId, kind }, body })
}
