import { useLocalSearchParams } from 'expo-router'

import CheckoutPage from '@/components/guestSite/gifts/CheckoutPage'

export default function CheckoutRoute() {
  const { itemId } = useLocalSearchParams<{ itemId: string }>()
  return <CheckoutPage itemId={itemId} />
}
