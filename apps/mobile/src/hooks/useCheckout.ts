import { useQuery } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { router, useNavigation } from 'expo-router'
import { useEffect, useRef, useState } from 'react'
import { z } from 'zod'

import limits from '@/generated/limits.json'
import {
  buildPaymentQuery,
  createPayment,
  type GiftOffer,
  type GiftsSection,
  type GiverPayment,
  type PaymentInput,
} from '@/lib/api/checkout'
import { invalidateGuestSite } from '@/lib/api/guestSite'
import { RequestError } from '@/lib/requestError'
import { showErrorToast } from '@/lib/feedback'
import { formatMoney, getRegionalLocale } from '@/lib/format'
import { playSuccessHaptic } from '@/lib/haptics'
import { getPaymentPath, getPendingPaymentPath, setPendingPaymentPath } from '@/lib/pendingPayment'
import { queryClient } from '@/lib/queryClient'
import { getServices } from '@/lib/services'
import { buildTextSchema, emailSchema } from '@/lib/validation'

import { useApiForm } from './useApiForm'
import { useGuestSite } from './useGuestSite'

const checkoutSchema = z.object({
  shares_bought: z.number(),
  giver_name: buildTextSchema(limits.PaymentInputRequest.giver_name),
  note: buildTextSchema(limits.PaymentInputRequest.note),
  giver_email: z
    .string()
    .trim()
    .refine((email) => email === '' || emailSchema.safeParse(email).success, 'email_invalid'),
  payment_method: z.enum(['bank_transfer', 'card']),
})

/** Returns a function that formats an amount in the wedding site's currency and language. */
export function useGuestMoneyFormat(): (amountCents: number) => string {
  const site = useGuestSite()
  return (amountCents) =>
    formatMoney(amountCents, site.currency_code, getRegionalLocale(site.locale, site.country_code))
}

export function openPaymentPage({ payment_url }: GiverPayment): void {
  if (payment_url) getServices().paymentBrowser.open(payment_url).catch(showErrorToast)
}

/** `previousPayment` prefills the form for a retry. */
export function useCheckoutForm(section: GiftsSection, item: GiftOffer, previousPayment?: GiverPayment) {
  const { slug } = useGuestSite()
  const lastAttempt = useRef({ body: '', idempotencyKey: '' })

  async function sendCheckout(input: PaymentInput): Promise<GiverPayment> {
    // An unpaid payment reserves nothing, so an edited form may start another one.
    const body = JSON.stringify(input)
    if (lastAttempt.current.body !== body) lastAttempt.current = { body, idempotencyKey: randomUUID() }
    try {
      return await createPayment(input, lastAttempt.current.idempotencyKey)
    } catch (error) {
      // A refusal means that the price, the shares or the list changed since the site was loaded.
      if (error instanceof RequestError && error.status > 0) await invalidateGuestSite()
      throw error
    }
  }

  function showPayment(payment: GiverPayment): void {
    const path = getPaymentPath(slug, payment.id, payment.token)
    setPendingPaymentPath(path)
    queryClient.setQueryData(buildPaymentQuery(payment.id, payment.token).queryKey, payment)
    router.replace(path)
    if (!payment.transfer_instructions) openPaymentPage(payment)
  }

  return useApiForm({
    schema: checkoutSchema,
    defaultValues: {
      shares_bought: previousPayment?.shares_bought ?? 1,
      giver_name: previousPayment?.giver_name ?? '',
      note: previousPayment?.note ?? '',
      giver_email: previousPayment?.giver_email ?? '',
      payment_method: previousPayment?.payment_method ?? section.payment_methods[0],
    },
    save: (values) =>
      sendCheckout({
        ...values,
        slug,
        gift_item_id: item.id,
        shares_bought: Math.min(values.shares_bought, item.available_share_count),
        expected_unit_price_cents: item.unit_price_cents,
      }),
    onSaved: showPayment,
  })
}

/** Polls the payment, and keeps it as the one to resume until it has an outcome or the guest leaves its screen. */
export function usePayment(paymentId: string, token: string) {
  const navigation = useNavigation()
  const path = getPaymentPath(useGuestSite().slug, paymentId, token)
  const query = useQuery(buildPaymentQuery(paymentId, token))
  const state = query.data?.checkout_state ?? 'waiting'

  useEffect(() => {
    setPendingPaymentPath(state === 'waiting' ? path : null)
    if (state === 'paid' || state === 'failed') getServices().paymentBrowser.close()
    if (state === 'paid') {
      playSuccessHaptic()
      void invalidateGuestSite()
    }
  }, [state, path])

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (getPendingPaymentPath() === path) setPendingPaymentPath(null)
      }),
    [navigation, path],
  )
  return query
}

/** The payment that was open when the app was killed. It is returned once, so a deleted site causes no redirect loop. */
export function useInterruptedPaymentPath(): string | null {
  const [path] = useState(getPendingPaymentPath)
  useEffect(() => setPendingPaymentPath(null), [])
  return path
}
