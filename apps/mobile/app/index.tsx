import { Redirect } from 'expo-router'

import StartRedirect from '@/components/navigation/StartRedirect'
import UserGate from '@/components/navigation/UserGate'
import { useIsSignedIn } from '@/hooks/useUser'

export default function StartRoute() {
  if (!useIsSignedIn()) return <Redirect href="/welcome" />
  return (
    <UserGate>
      <StartRedirect />
    </UserGate>
  )
}
