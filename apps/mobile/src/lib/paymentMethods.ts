import type { components } from '@/generated/api'

export type PaymentMethod = components['schemas']['FeeRate']['payment_method']

/** Returns the key of the method's name. Brazilians know a bank transfer as Pix. */
export function getPaymentMethodKey(paymentMethod: PaymentMethod, currencyCode: string) {
  const isPix = paymentMethod === 'bank_transfer' && currencyCode === 'BRL'
  return `guest.checkout.methods.${isPix ? 'pix' : paymentMethod}` as const
}
