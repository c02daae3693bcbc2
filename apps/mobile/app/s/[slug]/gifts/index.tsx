import GiftListPage from '@/components/guestSite/gifts/GiftListPage'
import GiftUnavailablePage from '@/components/guestSite/gifts/GiftUnavailablePage'
import { useGuestSite } from '@/hooks/useGuestSite'

export default function GuestGiftListRoute() {
  const section = useGuestSite().sections.gifts
  return section ? <GiftListPage section={section} /> : <GiftUnavailablePage reason="closed" />
}
