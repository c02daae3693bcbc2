import { createPersistentState } from './persistentState'

export type GuestCredential = { token: string } | { invite_code: string }

export interface RecentSite {
  slug: string
  coupleNames: string
  dateText: string
  /** The personal link or code that opened the site, so that the guest types it only once. */
  credential?: GuestCredential
}

const MAX_RECENT_SITE_COUNT = 5

export const recentSites$ = createPersistentState<{ sites: RecentSite[] }>('deviceStorage', 'recentSites', {
  sites: [],
})

/** Moves the site to the front. Fields absent from `changes` keep their values. */
export function saveRecentSite(slug: string, changes: Partial<RecentSite>): void {
  const { sites } = recentSites$.peek()
  const updatedSite = { slug, coupleNames: slug, dateText: '', ...sites.find((site) => site.slug === slug), ...changes }
  const otherSites = sites.filter((site) => site.slug !== slug)
  recentSites$.set({ sites: [updatedSite, ...otherSites].slice(0, MAX_RECENT_SITE_COUNT) })
}
