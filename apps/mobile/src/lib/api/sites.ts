import { queryOptions } from '@tanstack/react-query'

import { getErrorCode } from '@/lib/requestError'
import { TRANSIENT_QUERY } from '@/lib/queryClient'

import { fetchAllPages, sendRequest } from './request'
import type { Schema } from './types'

export type Site = Schema<'Site'>

/** Resolves to null while the user owns no site. */
export function buildOwnedSiteQuery() {
  return queryOptions({
    queryKey: ['site', 'owned'],
    queryFn: async (): Promise<Site | null> => (await fetchAllPages('/sites', {}))[0] ?? null,
  })
}

/** Resolves to null once the grant has ended. */
export function buildAssistedSiteQuery(siteId: string) {
  return queryOptions({
    queryKey: ['site', siteId],
    queryFn: (): Promise<Site | null> =>
      sendRequest('get', '/sites/{site_id}', { params: { site_id: siteId } }).catch((error) => {
        if (getErrorCode(error) === 'not_found') return null
        throw error
      }),
    ...TRANSIENT_QUERY,
  })
}

export function buildSlugAvailabilityQuery(slug: string) {
  return queryOptions({
    queryKey: ['slug', slug],
    queryFn: () => sendRequest('get', '/sites/slug-available', { query: { slug } }),
    staleTime: 0,
    ...TRANSIENT_QUERY,
  })
}

export function createSite(body: Schema<'SiteInputRequest'>, idempotencyKey: string): Promise<Site> {
  return sendRequest('post', '/sites', { body, idempotencyKey })
}

export function updateSite(siteId: string, body: Schema<'PatchedSiteInputRequest'>): Promise<Site> {
  return sendRequest('patch', '/sites/{site_id}', { params: { site_id: siteId }, body })
}

export function setSitePublished(siteId: string, isPublished: boolean): Promise<Site> {
  const path = isPublished ? '/sites/{site_id}/publish' : '/sites/{site_id}/unpublish'
  return sendRequest('post', path, { params: { site_id: siteId } })
}
