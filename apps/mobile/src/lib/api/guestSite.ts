import { queryOptions } from '@tanstack/react-query'

import { queryClient } from '@/lib/queryClient'

import { sendRequest } from './request'
import type { Schema } from './types'

export type PublicSite = Schema<'PublicSite'>
export type SectionName = keyof PublicSite['sections']

export interface SectionProps<Name extends SectionName> {
  section: NonNullable<PublicSite['sections'][Name]>
}

const GUEST_SITE_KEY = 'guestSite'

/** `address` is a slug, a subdomain's host or a custom domain. */
export function fetchPublicSite(address: string): Promise<PublicSite> {
  return sendRequest('get', '/guest/sites/{slug}', { params: { slug: address } })
}

export function buildPublicSiteQuery(slug: string) {
  return queryOptions({ queryKey: [GUEST_SITE_KEY, slug], queryFn: () => fetchPublicSite(slug) })
}

export function invalidateGuestSite(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [GUEST_SITE_KEY] })
}
