import { keepPreviousData, useQuery } from '@tanstack/react-query'

import {
  buildFinanceCountsQuery,
  buildFinancePayoutsQuery,
  buildReturnsQuery,
  buildTransfersQuery,
  completeRefund,
  confirmTransfer,
  markPayoutFailed,
  markPayoutSent,
  markReceiptReturned,
  type PaymentReceipt,
  type PayoutFailureReason,
  type PayoutFilter,
  type Refund,
} from '@/lib/api/finance'

import { useApiMutation } from './useApiMutation'
import { useDebouncedValue } from './useDebouncedValue'
import { useUser } from './useUser'

export function useFinanceCounts() {
  return useQuery({ ...buildFinanceCountsQuery(), enabled: useUser().has_finance_permission })
}

export function useTransfers(search: string) {
  return useQuery({ ...buildTransfersQuery(useDebouncedValue(search.trim())), placeholderData: keepPreviousData })
}

export function useTransfer(reference: string) {
  return useQuery({
    ...buildTransfersQuery(reference),
    select: ({ results }) => results.find((transfer) => transfer.reference === reference) ?? null,
  })
}

export function useConfirmTransfer(paymentId: string) {
  return useApiMutation(['finance'], (amountCents: number) => confirmTransfer(paymentId, amountCents))
}

export function useFinancePayouts(status: PayoutFilter) {
  return useQuery(buildFinancePayoutsQuery(status))
}

export function useMarkPayoutSent() {
  return useApiMutation(['finance'], (payoutId: string) => markPayoutSent(payoutId))
}

export function useMarkPayoutFailed(payoutId: string) {
  return useApiMutation(['finance'], (failureReason: PayoutFailureReason) => markPayoutFailed(payoutId, failureReason))
}

export function useReturns() {
  return useQuery(buildReturnsQuery())
}

export function useCompleteReturn() {
  return useApiMutation(['finance'], (entry: Refund | PaymentReceipt) =>
    'outcome' in entry ? markReceiptReturned(entry.id) : completeRefund(entry.id),
  )
}
