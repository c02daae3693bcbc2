import { useSelector } from '@legendapp/state/react'
import { useQuery } from '@tanstack/react-query'
import { use } from 'react'

import { buildAssistedSiteQuery, buildOwnedSiteQuery, type Site } from '@/lib/api/sites'
import { assistedSiteId$ } from '@/lib/session'
import { SiteContext } from '@/providers/SiteProvider'

/** The site being edited: the couple's own, or the one that a staff member assists. */
export function useSite(): Site {
  const site = use(SiteContext)
  if (!site) throw new Error('useSite was called outside the (couple) routes.')
  return site
}

export function useSiteQuery() {
  const assistedSiteId = useSelector(assistedSiteId$)
  return useQuery(assistedSiteId ? buildAssistedSiteQuery(assistedSiteId) : buildOwnedSiteQuery())
}
