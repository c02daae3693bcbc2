import { useTranslation } from 'react-i18next'

import type { GiftItem } from '@/lib/api/gifts'
import type { PriceRange } from '@/lib/catalog'

import { useFormatters } from './useFormatters'

export function useGiftLabels() {
  const { t } = useTranslation()
  const { formatMoney } = useFormatters()

  function describePrice({ unit_price_cents, shares }: Pick<GiftItem, 'unit_price_cents' | 'shares'>): string {
    const price = formatMoney(unit_price_cents)
    return shares === 1 ? price : t('gifts.item.sharePrice', { shares, price })
  }

  function describeProgress({ shares, shares_taken, received_cents }: GiftItem): string {
    if (received_cents) {
      const amount = formatMoney(received_cents)
      return t(shares_taken >= shares ? 'gifts.item.given' : 'gifts.item.received', { amount })
    }
    return shares_taken ? t('gifts.item.sharesTaken', { shares, takenCount: shares_taken }) : t('gifts.item.waiting')
  }

  function describePriceRange({ min_price_cents: minimum, max_price_cents: maximum }: PriceRange): string {
    if (minimum && maximum) {
      return t('gifts.catalog.priceBetween', { minimum: formatMoney(minimum), maximum: formatMoney(maximum) })
    }
    if (minimum) return t('gifts.catalog.priceFrom', { price: formatMoney(minimum) })
    return maximum ? t('gifts.catalog.priceUpTo', { price: formatMoney(maximum) }) : t('gifts.catalog.anyPrice')
  }

  return { describePrice, describeProgress, describePriceRange }
}
