/** Confirms store purchases with the server. A purchase stays on the device until the server accepts or refuses it. */
import { getErrorCode } from '@/lib/requestError'
import { createPersistentState } from '@/lib/persistentState'
import { invalidateTopics } from '@/lib/queryClient'

import { chooseLayout } from './layouts'
import { sendRequest } from './request'

export interface PendingPurchase {
  siteId: string
  productId: string
  storeTxId: string
  /** The layout that the couple chose before paying. */
  layoutId?: string
  /** The site's layout at that time. If they have changed it since, `layoutId` is not applied. */
  previousLayoutId: string
}

const REFUSAL_CODES = ['receipt_invalid', 'purchase_already_used']

// The device's storage outlives a sign-out, so a paid purchase does too.
export const pendingPurchases$ = createPersistentState<{ items: PendingPurchase[] }>(
  'deviceStorage',
  'pendingPurchases',
  { items: [] },
)

export function isPurchaseRefusal(error: unknown): boolean {
  return REFUSAL_CODES.includes(getErrorCode(error))
}

function removePendingPurchase({ storeTxId }: PendingPurchase): void {
  pendingPurchases$.items.set((items) => items.filter((item) => item.storeTxId !== storeTxId))
}

export function addPendingPurchase(purchase: PendingPurchase): void {
  removePendingPurchase(purchase)
  pendingPurchases$.items.set((items) => [...items, purchase])
}

/** Resolves to whether the site has premium afterwards, which it does not if the purchase has expired. */
export async function confirmPurchase(purchase: PendingPurchase): Promise<boolean> {
  const params = { site_id: purchase.siteId }
  const body = { product_id: purchase.productId, store_tx_id: purchase.storeTxId }
  try {
    await sendRequest('post', '/sites/{site_id}/purchases', { params, body })
  } catch (error) {
    if (isPurchaseRefusal(error)) removePendingPurchase(purchase)
    throw error
  }

  const site = await sendRequest('get', '/sites/{site_id}', { params })
  if (purchase.layoutId && site.has_premium && site.layout_id === purchase.previousLayoutId) {
    await chooseLayout(site.id, purchase.layoutId)
  }
  await invalidateTopics(['site'])
  removePendingPurchase(purchase)
  return site.has_premium
}
