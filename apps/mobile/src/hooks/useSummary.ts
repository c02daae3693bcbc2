import { useQuery } from '@tanstack/react-query'

import { buildSummaryQuery } from '@/lib/api/summary'

import { useSite } from './useSite'

export function useSummary() {
  return useQuery(buildSummaryQuery(useSite().id))
}
