import { queryOptions } from '@tanstack/react-query'

import { fetchAllPages, sendRequest, shareDownload } from './request'
import type { Schema } from './types'

export type ReceivedGift = Schema<'ReceivedGift'>

export function buildPaymentMethodsQuery(siteId: string) {
  return queryOptions({
    queryKey: ['site', 'paymentMethods', siteId],
    queryFn: () => sendRequest('get', '/sites/{site_id}/payment-methods', { params: { site_id: siteId } }),
  })
}

export function buildReceivedGiftsQuery(siteId: string) {
  return queryOptions({
    queryKey: ['payouts', 'receivedGifts', siteId],
    queryFn: () => fetchAllPages('/sites/{site_id}/received-gifts', { params: { site_id: siteId } }),
  })
}

export function markGiftThanked(siteId: string, paymentId: string, isThanked: boolean): Promise<ReceivedGift> {
  return sendRequest('patch', '/sites/{site_id}/received-gifts/{payment_id}', {
    params: { site_id: siteId, payment_id: paymentId },
    body: { is_thanked: isThanked },
  })
}

export function refundGift(siteId: string, paymentId: string): Promise<ReceivedGift> {
  return sendRequest('post', '/sites/{site_id}/received-gifts/{payment_id}/refund', {
    params: { site_id: siteId, payment_id: paymentId },
  })
}

export function shareReceivedGiftsExport(siteId: string, fileName: string): Promise<void> {
  return shareDownload('/sites/{site_id}/received-gifts/export', { params: { site_id: siteId }, fileName })
}
