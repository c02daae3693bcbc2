import { queryOptions } from '@tanstack/react-query'

import { TRANSIENT_QUERY } from '@/lib/queryClient'

import { sendRequest } from './request'
import type { Schema } from './types'

export type GiftOffer = Schema<'GiftOffer'>
export type GiftsSection = Schema<'GiftsSection'>
export type GiverPayment = Schema<'GiverPayment'>
export type PaymentInput = Schema<'PaymentInputRequest'>

// An expired payment is still credited when its money arrives, so it is polled too.
const POLL_INTERVALS_MS: Partial<Record<GiverPayment['checkout_state'], number>> = { waiting: 2000, expired: 20_000 }

export function buildPaymentQuery(paymentId: string, token: string) {
  return queryOptions({
    ...TRANSIENT_QUERY,
    queryKey: ['payment', paymentId],
    queryFn: () =>
      sendRequest('get', '/payments/{payment_id}', { params: { payment_id: paymentId }, query: { token } }),
    staleTime: 0,
    refetchInterval: ({ state }) => (state.data && POLL_INTERVALS_MS[state.data.checkout_state]) ?? false,
  })
}

export function createPayment(body: PaymentInput, idempotencyKey: string): Promise<GiverPayment> {
  return sendRequest('post', '/guest/payments', { body, idempotencyKey })
}
