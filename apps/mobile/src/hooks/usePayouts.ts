import { useQuery } from '@tanstack/react-query'

import { buildBalanceQuery, buildPayoutsQuery, requestPayout } from '@/lib/api/payouts'

import { useApiMutation } from './useApiMutation'
import { useSite } from './useSite'

export function useBalance() {
  return useQuery(buildBalanceQuery(useSite().id))
}

export function usePayouts() {
  return useQuery(buildPayoutsQuery(useSite().id))
}

export function useRequestPayout() {
  const site = useSite()
  return useApiMutation(['payouts'], (_input: void, idempotencyKey) => requestPayout(site.id, idempotencyKey))
}
