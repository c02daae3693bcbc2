import { useLocalSearchParams } from 'expo-router'

import GuestCardScreen from '@/components/cards/GuestCardScreen'
import SiteCardsScreen from '@/components/cards/SiteCardsScreen'

export default function CardsRoute() {
  const { guestId } = useLocalSearchParams<{ guestId?: string }>()
  return guestId ? <GuestCardScreen guestId={guestId} /> : <SiteCardsScreen />
}
