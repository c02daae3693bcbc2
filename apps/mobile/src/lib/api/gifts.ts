import { queryOptions } from '@tanstack/react-query'

import { fetchAllPages, sendRequest } from './request'
import type { Schema } from './types'

export type GiftItem = Schema<'GiftItem'>
export type GiftItemInput = Schema<'GiftItemInputRequest'>

export function buildGiftItemsQuery(siteId: string) {
  return queryOptions({
    queryKey: ['gifts', siteId, 'items'],
    queryFn: () => fetchAllPages('/sites/{site_id}/gift-items', { params: { site_id: siteId } }),
  })
}

export function createGiftItem(siteId: string, body: GiftItemInput, idempotencyKey: string): Promise<GiftItem> {
  return sendRequest('post', '/sites/{site_id}/gift-items', { params: { site_id: siteId }, body, idempotencyKey })
}

export function updateGiftItem(siteId: string, itemId: string, body: Partial<GiftItemInput>): Promise<GiftItem> {
  return sendRequest('patch', '/sites/{site_id}/gift-items/{item_id}', {
    params: { site_id: siteId, item_id: itemId },
    body,
  })
}

/** Resolves to the item when it has payments, and so was archived instead of deleted. */
export function deleteGiftItem(siteId: string, itemId: string): Promise<GiftItem | undefined> {
  return sendRequest('delete', '/sites/{site_id}/gift-items/{item_id}', {
    params: { site_id: siteId, item_id: itemId },
  })
}

export function reorderGiftItems(siteId: string, ids: string[]): Promise<void> {
  return sendRequest('put', '/sites/{site_id}/gift-items/order', { params: { site_id: siteId }, body: { ids } })
}

export function addStarterList(siteId: string, starterListId: string): Promise<void> {
  return sendRequest('post', '/sites/{site_id}/gift-items/starter-list', {
    params: { site_id: siteId },
    body: { starter_list_id: starterListId },
  })
}
