import { queryOptions } from '@tanstack/react-query'

import { sendRequest } from './request'
import type { Schema } from './types'

export type Domain = Schema<'Domain'>

export function buildDomainQuery(siteId: string) {
  return queryOptions({
    queryKey: ['site', siteId, 'domain'],
    queryFn: () => sendRequest('get', '/sites/{site_id}/domain', { params: { site_id: siteId } }),
  })
}

export function requestDomain(siteId: string, domain: string): Promise<Domain> {
  return sendRequest('put', '/sites/{site_id}/domain', { params: { site_id: siteId }, body: { domain } })
}

export function checkDomain(siteId: string) {
  return sendRequest('post', '/sites/{site_id}/domain/check', { params: { site_id: siteId } })
}

export function removeDomain(siteId: string): Promise<void> {
  return sendRequest('delete', '/sites/{site_id}/domain', { params: { site_id: siteId } })
}
