import { router, useLocalSearchParams } from 'expo-router'
import { useEffect } from 'react'

import { useGuestSite } from '@/hooks/useGuestSite'
import { saveRecentSite } from '@/lib/recentSites'

/** A personal link: remembers the guest, then shows the home screen, which greets them. */
export default function PersonalLinkRoute() {
  const { slug } = useGuestSite()
  const { token } = useLocalSearchParams<{ token: string }>()

  useEffect(() => {
    saveRecentSite(slug, { guest: { credential: { token } } })
    router.dismissTo(`/s/${slug}`)
  }, [slug, token])

  return null
}
