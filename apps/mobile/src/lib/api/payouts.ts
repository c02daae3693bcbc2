import { queryOptions } from '@tanstack/react-query'

import { TRANSIENT_QUERY } from '@/lib/queryClient'

import { fetchAllPages, sendRequest } from './request'
import type { Schema } from './types'

export type Balance = Schema<'Balance'>
export type Payout = Schema<'Payout'>
export type BankAccount = Schema<'BankAccount'>
export type BankDetails = Schema<'BankDetailsRequest'>

export function buildBalanceQuery(siteId: string) {
  return queryOptions({
    queryKey: ['payouts', 'balance', siteId],
    queryFn: () => sendRequest('get', '/sites/{site_id}/balance', { params: { site_id: siteId } }),
  })
}

export function buildPayoutsQuery(siteId: string) {
  return queryOptions({
    queryKey: ['payouts', 'history', siteId],
    queryFn: () => fetchAllPages('/sites/{site_id}/payouts', { params: { site_id: siteId } }),
  })
}

export function buildBankAccountQuery(siteId: string) {
  return queryOptions({
    ...TRANSIENT_QUERY,
    queryKey: ['payouts', 'bankAccount', siteId],
    queryFn: () => sendRequest('get', '/sites/{site_id}/bank-account', { params: { site_id: siteId } }),
  })
}

export function requestPayout(siteId: string, idempotencyKey: string): Promise<Payout> {
  return sendRequest('post', '/sites/{site_id}/payouts', { params: { site_id: siteId }, idempotencyKey })
}

export function requestBankAccountCode(siteId: string, body: BankDetails): Promise<void> {
  return sendRequest('post', '/sites/{site_id}/bank-account/code', { params: { site_id: siteId }, body })
}

export function saveBankAccount(siteId: string, body: Schema<'BankAccountInputRequest'>): Promise<BankAccount> {
  return sendRequest('put', '/sites/{site_id}/bank-account', { params: { site_id: siteId }, body })
}
