/** The staff's finance queue. Its lists hold bank details and other people's money, so none is persisted. */
import { queryOptions } from '@tanstack/react-query'

import { TRANSIENT_QUERY } from '@/lib/queryClient'

import { fetchAllPages, sendRequest } from './request'
import type { Schema } from './types'

export type FinancePayment = Schema<'FinancePayment'>
export type FinancePayout = Schema<'FinancePayout'>
export type PayoutFailureReason = NonNullable<Schema<'PayoutFailureRequest'>['failure_reason']>
export type PaymentReceipt = Schema<'PaymentReceipt'>
export type Refund = Schema<'Refund'>
export type PayoutFilter = 'requested' | 'sent'

export function buildFinanceCountsQuery() {
  return queryOptions({ queryKey: ['finance', 'counts'], queryFn: () => sendRequest('get', '/finance/counts', {}) })
}

/** The first page only: most checkouts are abandoned, and staff search for the reference on the statement. */
export function buildTransfersQuery(search: string) {
  return queryOptions({
    ...TRANSIENT_QUERY,
    queryKey: ['finance', 'transfers', search],
    queryFn: () => sendRequest('get', '/finance/transfers', { query: { search } }),
  })
}

export function buildFinancePayoutsQuery(status: PayoutFilter) {
  return queryOptions({
    ...TRANSIENT_QUERY,
    queryKey: ['finance', 'payouts', status],
    queryFn: () => fetchAllPages('/finance/payouts', { query: { status } }),
  })
}

/** Refunds that couples asked for, then money that belongs to no gift. */
export function buildReturnsQuery() {
  return queryOptions({
    ...TRANSIENT_QUERY,
    queryKey: ['finance', 'returns'],
    queryFn: async (): Promise<(Refund | PaymentReceipt)[]> =>
      (await Promise.all([fetchAllPages('/finance/refunds', {}), fetchAllPages('/finance/receipts', {})])).flat(),
  })
}

export function confirmTransfer(paymentId: string, amountCents: number): Promise<PaymentReceipt> {
  return sendRequest('post', '/finance/transfers/{payment_id}/confirm', {
    params: { payment_id: paymentId },
    body: { amount_cents: amountCents },
  })
}

export function markPayoutSent(payoutId: string): Promise<unknown> {
  return sendRequest('post', '/finance/payouts/{payout_id}/sent', { params: { payout_id: payoutId } })
}

export function markPayoutFailed(payoutId: string, failureReason: PayoutFailureReason): Promise<unknown> {
  return sendRequest('post', '/finance/payouts/{payout_id}/failed', {
    params: { payout_id: payoutId },
    body: { failure_reason: failureReason },
  })
}

export function completeRefund(refundId: string): Promise<unknown> {
  return sendRequest('post', '/finance/refunds/{refund_id}/complete', { params: { refund_id: refundId } })
}

export function markReceiptReturned(receiptId: string): Promise<unknown> {
  return sendRequest('post', '/finance/receipts/{receipt_id}/return', { params: { receipt_id: receiptId } })
}
