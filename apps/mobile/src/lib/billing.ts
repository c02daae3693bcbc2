/** The interface to an app store. An entry point hands an implementation in, or null where there is no store. */

export const PREMIUM_PRODUCT_ID = 'premium_12_months'

export interface Product {
  productId: string
  /** Formatted by the store, in the buyer's currency. */
  priceLabel: string
}

export interface Purchase {
  productId: string
  storeTxId: string
  /** Informative: the server takes the expiry from the store itself. */
  expiresAt: string
}

export interface Billing {
  getProducts(): Promise<Product[]>
  /** Resolves to null if the buyer cancels, and rejects if the payment fails. */
  purchase(productId: string): Promise<Purchase | null>
  restore(): Promise<Purchase[]>
}
