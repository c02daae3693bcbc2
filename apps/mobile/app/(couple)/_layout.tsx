import { Stack } from 'expo-router'

import SiteGate from '@/components/navigation/SiteGate'
import { stackOptions } from '@/components/navigation/stackOptions'
import UserGate from '@/components/navigation/UserGate'

/** Routes that work on one site: its owners', and the editors that staff open under assisted setup. */
export default function CoupleLayout() {
  return (
    <UserGate>
      <SiteGate>
        <Stack screenOptions={stackOptions} />
      </SiteGate>
    </UserGate>
  )
}
