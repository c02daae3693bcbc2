import { createPersistentState } from './persistentState'

export type GuestCredential = { token: string } | { invite_code: string }

/** The personal link or code that opened the site, so that the guest types it only once. */
export interface RememberedGuest {
  credential: GuestCredential
  /** The last answer sent from this device. The API reveals a saved answer only to a personal link. */
  lastAnswer?: { rsvp: 'pending' | 'yes' | 'no'; seats_confirmed: number }
}

export interface RecentSite {
  slug: string
  coupleNames: string
  dateText: string
  guest?: RememberedGuest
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
