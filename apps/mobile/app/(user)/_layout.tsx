import { Stack } from 'expo-router'

import { stackOptions } from '@/components/navigation/stackOptions'
import UserGate from '@/components/navigation/UserGate'

/** Routes that need an account but no site. */
export default function UserLayout() {
  return (
    <UserGate>
      <Stack screenOptions={stackOptions} />
    </UserGate>
  )
}
