import { useLocalSearchParams } from 'expo-router'

import PaymentPage from '@/components/guestSite/gifts/PaymentPage'

export default function PaymentRoute() {
  const { paymentId, token = '' } = useLocalSearchParams<{ paymentId: string; token?: string }>()
  return <PaymentPage key={paymentId} paymentId={paymentId} token={token} />
}
