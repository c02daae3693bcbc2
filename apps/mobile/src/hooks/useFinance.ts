import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { z } from 'zod'

import limits from '@/generated/limits.json'
import {
  buildFinanceCountsQuery,
  buildFinancePayoutsQuery,
  buildReturnsQuery,
  buildTransfersQuery,
  completeRefund,
  confirmTransfer,
  type FinancePayment,
  markPayoutFailed,
  markPayoutSent,
  markReceiptReturned,
  type PaymentReceipt,
  type PayoutFailureReason,
  type PayoutFilter,
  type Refund,
} from '@/lib/api/finance'
import { buildMoneySchema } from '@/lib/money'

import { useApiForm } from './useApiForm'
import { useApiMutation } from './useApiMutation'
import { useDebouncedValue } from './useDebouncedValue'
import { useFormatters } from './useFormatters'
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

export function useTransferConfirmationForm(transfer: FinancePayment, onSaved: (receipt: PaymentReceipt) => void) {
  const { locale } = useFormatters()
  const confirmation = useApiMutation(['finance'], (amountCents: number) => confirmTransfer(transfer.id, amountCents))
  const amountLimits = limits.TransferConfirmationRequest.amount_cents
  return useApiForm({
    schema: z.object({ amount_cents: buildMoneySchema(transfer.currency_code, locale, amountLimits) }),
    // No default, so that staff must type the amount from the bank statement.
    defaultValues: { amount_cents: '' },
    save: (values) => confirmation.mutateAsync(values.amount_cents),
    onSaved,
  })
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
