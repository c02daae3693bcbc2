import { useLocalSearchParams } from 'expo-router'

import GuestSiteGate from '@/components/guestSite/GuestSiteGate'
import GuestStack from '@/components/guestSite/GuestStack'

// A deep link to an inner page gets the home screen behind it.
export const unstable_settings = { anchor: 'index' }

export default function GuestSiteLayout() {
  const { slug } = useLocalSearchParams<{ slug: string }>()
  return (
    <GuestSiteGate slug={slug}>
      <GuestStack />
    </GuestSiteGate>
  )
}
