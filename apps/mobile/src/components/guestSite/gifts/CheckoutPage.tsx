import { useGuestSite } from '@/hooks/useGuestSite'
import type { GiverPayment } from '@/lib/api/checkout'

import CheckoutForm from './CheckoutForm'
import GiftUnavailablePage from './GiftUnavailablePage'

interface CheckoutPageProps {
  itemId: string | null
  previousPayment?: GiverPayment
}

export default function CheckoutPage({ itemId, previousPayment }: CheckoutPageProps) {
  const section = useGuestSite().sections.gifts
  const item = section?.items.find(({ id }) => id === itemId)
  if (!section || !item) return <GiftUnavailablePage reason="notFound" />
  if (!section.is_checkout_open) return <GiftUnavailablePage reason="closed" />
  if (item.available_share_count === 0) return <GiftUnavailablePage reason="given" />
  return <CheckoutForm section={section} item={item} previousPayment={previousPayment} />
}
