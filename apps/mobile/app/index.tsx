import { Redirect } from 'expo-router'

import StartRedirect from '@/components/navigation/StartRedirect'
import UserGate from '@/components/navigation/UserGate'
import { useInterruptedPaymentPath } from '@/hooks/useCheckout'
import { useIsSignedIn } from '@/hooks/useUser'

export default function StartRoute() {
  const isSignedIn = useIsSignedIn()
  const paymentPath = useInterruptedPaymentPath()
  if (paymentPath) return <Redirect href={paymentPath} withAnchor />
  if (!isSignedIn) return <Redirect href="/welcome" />
  return (
    <UserGate>
      <StartRedirect />
    </UserGate>
  )
}
