import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import { use } from 'react'

import { buildPublicSiteQuery, type PublicSite, type SectionName } from '@/lib/api/guestSite'
import { openExternalUrl } from '@/lib/externalLinks'
import { resolveUrl } from '@/lib/urls'
import { GuestSiteContext } from '@/providers/GuestSiteProvider'
import { radii } from '@/theme'

import { useLayoutFonts } from './useLayoutFonts'

// Appended to a hex colour: 8% opacity.
const TINT_ALPHA = '14'

export function usePublicSiteQuery(slug: string) {
  return useQuery(buildPublicSiteQuery(slug))
}

export function useGuestSite(): PublicSite {
  const site = use(GuestSiteContext)
  if (!site) throw new Error('useGuestSite was called outside GuestSiteProvider.')
  return site
}

export function useCoupleNames(): string {
  return useGuestSite().couple_names
}

export function useGuestTheme() {
  const { presentation } = useGuestSite()
  const { theme } = presentation
  return {
    colors: { ...theme.colors, tint: `${theme.colors.button}${TINT_ALPHA}` },
    fonts: useLayoutFonts(presentation),
    buttonRadius: theme.button_radius,
    cardRadius: theme.card_radius,
    fieldRadius: Math.min(theme.button_radius, radii.small),
  }
}

export type GuestColorName = keyof ReturnType<typeof useGuestTheme>['colors']

export function useGuestNavigation() {
  const { slug } = useGuestSite()
  return {
    /** `path` is relative to the site, such as `rsvp`. */
    openPage: (path: string) => router.push(`/s/${slug}/${path}`),
    returnHome: (section?: SectionName) => router.dismissTo({ pathname: '/s/[slug]', params: { slug, section } }),
    /** The system opens the calendar file and offers to add its events. Without `eventId` it holds them all. */
    addToCalendar: (eventId?: string) =>
      openExternalUrl(resolveUrl(`/s/${slug}/${eventId ? `events/${eventId}` : 'events'}.ics`)),
  }
}
