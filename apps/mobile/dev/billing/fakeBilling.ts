import { randomUUID } from 'expo-crypto'

import { type Billing, PREMIUM_PRODUCT_ID, type Purchase } from '@/lib/billing'

const YEAR_MS = 365 * 24 * 60 * 60 * 1000

export type PurchaseOutcome = 'success' | 'cancelled' | 'failed'

/** A store whose purchases the development server's sandbox validator accepts. It remembers them until a reload. */
export function createFakeBilling(outcome: PurchaseOutcome = 'success'): Billing {
  const purchases: Purchase[] = []
  return {
    getProducts: async () => [{ productId: PREMIUM_PRODUCT_ID, priceLabel: 'R$ 149,90' }],
    async purchase(productId) {
      if (outcome === 'cancelled') return null
      if (outcome === 'failed') throw new Error('The fake store declined the payment.')
      const expiresAt = new Date(Date.now() + YEAR_MS).toISOString()
      const purchase = { productId, storeTxId: `sandbox-${randomUUID()}`, expiresAt }
      purchases.push(purchase)
      return purchase
    },
    restore: async () => purchases,
  }
}
