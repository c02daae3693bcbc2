import { queryOptions } from '@tanstack/react-query'

import { SUMMARY_KEY } from '@/lib/queryClient'

import { sendRequest } from './request'
import type { Schema } from './types'

export type Summary = Schema<'Dashboard'>

export function buildSummaryQuery(siteId: string) {
  return queryOptions({
    queryKey: [SUMMARY_KEY, siteId],
    queryFn: () => sendRequest('get', '/sites/{site_id}/summary', { params: { site_id: siteId } }),
  })
}
