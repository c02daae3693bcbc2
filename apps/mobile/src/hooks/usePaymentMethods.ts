import { useQuery } from '@tanstack/react-query'

import { buildPaymentMethodsQuery } from '@/lib/api/payments'

import { useSite } from './useSite'

/** The methods that the site's guests are offered, each with its fee rate. */
export function usePaymentMethods() {
  return useQuery(buildPaymentMethodsQuery(useSite().id))
}
