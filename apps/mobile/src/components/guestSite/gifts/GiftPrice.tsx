import { useTranslation } from 'react-i18next'

import type { GiftOffer } from '@/lib/api/checkout'

import GuestText from '../ui/GuestText'

const NO_BREAK_SPACE = '\u00a0'

export default function GiftPrice({ item }: { item: GiftOffer }) {
  const { t } = useTranslation()
  const perShareText = t('guest.gifts.perShare').replaceAll(' ', NO_BREAK_SPACE)
  return (
    <GuestText>
      {item.price_text}
      {item.shares > 1 && <GuestText variant="caption" color="muted">{` ${perShareText}`}</GuestText>}
    </GuestText>
  )
}
