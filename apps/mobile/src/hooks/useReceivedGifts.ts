import { useMutation, useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import {
  buildReceivedGiftsQuery,
  markGiftThanked,
  type ReceivedGift,
  refundGift,
  shareReceivedGiftsExport,
} from '@/lib/api/payments'
import { shareText, showErrorToast } from '@/lib/feedback'
import { queryClient } from '@/lib/queryClient'

import { useApiMutation } from './useApiMutation'
import { useSite } from './useSite'

export function useReceivedGifts() {
  return useQuery(buildReceivedGiftsQuery(useSite().id))
}

export function useReceivedGift(paymentId: string) {
  return useQuery({
    ...buildReceivedGiftsQuery(useSite().id),
    select: (gifts) => gifts.find((gift) => gift.id === paymentId) ?? null,
  })
}

/** Returns a function that updates `is_thanked` optimistically, and reverts it if the save fails. */
export function useThankedMark(): (gift: ReceivedGift, isThanked: boolean) => void {
  const site = useSite()

  function setCachedMark(giftId: string, isThanked: boolean): void {
    queryClient.setQueryData(buildReceivedGiftsQuery(site.id).queryKey, (gifts) =>
      gifts?.map((gift) => (gift.id === giftId ? { ...gift, is_thanked: isThanked } : gift)),
    )
  }

  return (gift, isThanked) => {
    setCachedMark(gift.id, isThanked)
    markGiftThanked(site.id, gift.id, isThanked).catch((error) => {
      setCachedMark(gift.id, gift.is_thanked)
      showErrorToast(error)
    })
  }
}

/** Returns a function that opens the share sheet with a thank-you in the site's language. */
export function useThankYouShare(): (gift: ReceivedGift) => void {
  const { t } = useTranslation()
  const site = useSite()
  return (gift) => {
    const names = { giver: gift.giver_name, a: site.partner_a, b: site.partner_b }
    const message = t('payouts.received.thankYouMessage', { ...names, gift: gift.gift_title, lng: site.locale })
    shareText(message)
  }
}

export function useRefundGift() {
  const site = useSite()
  return useApiMutation(['payouts'], (paymentId: string) => refundGift(site.id, paymentId))
}

export function useReceivedGiftsExport() {
  const { t } = useTranslation()
  const site = useSite()
  return useMutation({
    mutationFn: () => shareReceivedGiftsExport(site.id, `${t('payouts.received.fileStem')}-${site.slug}.xlsx`),
    onError: showErrorToast,
  })
}
