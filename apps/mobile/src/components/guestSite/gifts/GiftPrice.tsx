import { useTranslation } from 'react-i18next'

import type { GiftOffer } from '@/lib/api/checkout'

import GuestText from '../ui/GuestText'

export default function GiftPrice({ item }: { item: GiftOffer }) {
  const { t } = useTranslation()
  return (
    <GuestText>
      {item.price_text}
      {item.shares > 1 && <GuestText variant="caption" color="muted">{` ${t('guest.gifts.perShare')}`}</GuestText>}
    </GuestText>
  )
}
