import { useSelector } from '@legendapp/state/react'
import { useQuery } from '@tanstack/react-query'
import { useEffect, useState } from 'react'

import {
  addPendingPurchase,
  confirmPurchase,
  isPurchaseRefusal,
  type PendingPurchase,
  pendingPurchases$,
} from '@/lib/api/purchases'
import { getErrorCode } from '@/lib/requestError'
import { type Billing, PREMIUM_PRODUCT_ID, type Purchase } from '@/lib/billing'
import { playSuccessHaptic } from '@/lib/haptics'
import { TRANSIENT_QUERY } from '@/lib/queryClient'

import { useIsOnline } from './useConnection'
import { useSite } from './useSite'

const RESUBMISSION_INTERVAL_MS = 60_000

export type PurchaseState =
  | { status: 'idle' | 'buying' | 'restoring' | 'cancelled' | 'failed' | 'restoreFailed' | 'nothingToRestore' }
  | { status: 'refused'; errorCode: string }

function listPendingPurchases(siteId: string): PendingPurchase[] {
  return pendingPurchases$.items.get().filter((purchase) => purchase.siteId === siteId)
}

export function useHasPendingPurchase(): boolean {
  const site = useSite()
  return useSelector(() => listPendingPurchases(site.id).length > 0)
}

/** Submits the site's unconfirmed purchases at start-up, on reconnecting, and then at intervals. */
export function usePurchaseResubmission(siteId: string | undefined): void {
  const isOnline = useIsOnline()
  useEffect(() => {
    if (!siteId || !isOnline) return
    const submitPurchases = () => void Promise.allSettled(listPendingPurchases(siteId).map(confirmPurchase))
    submitPurchases()
    const timer = setInterval(submitPurchases, RESUBMISSION_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [isOnline, siteId])
}

/** Resolves to null if the store does not sell premium. */
export function usePremiumProduct(billing: Billing) {
  return useQuery({
    queryKey: ['premium-product'],
    queryFn: async () =>
      (await billing.getProducts()).find(({ productId }) => productId === PREMIUM_PRODUCT_ID) ?? null,
    ...TRANSIENT_QUERY,
  })
}

/** Buys or restores premium, and applies `layoutId` once the server confirms it. */
export function usePurchaseFlow(billing: Billing, layoutId: string | undefined) {
  const site = useSite()
  const [state, setState] = useState<PurchaseState>({ status: 'idle' })

  function storePendingPurchases(purchases: Purchase[]): void {
    purchases.forEach(({ productId, storeTxId }) =>
      addPendingPurchase({ siteId: site.id, productId, storeTxId, layoutId, previousLayoutId: site.layout_id }),
    )
  }

  async function confirmPurchases(): Promise<PurchaseState> {
    const results = await Promise.allSettled(listPendingPurchases(site.id).map(confirmPurchase))
    if (results.some((result) => result.status === 'fulfilled' && result.value)) {
      playSuccessHaptic()
      return { status: 'idle' }
    }
    const errors = results.flatMap((result) => (result.status === 'rejected' ? [result.reason] : []))
    if (errors.length === 0) return { status: 'nothingToRestore' }
    // Any other failure leaves the purchase pending, which the screen shows.
    return errors.every(isPurchaseRefusal)
      ? { status: 'refused', errorCode: getErrorCode(errors[0]) }
      : { status: 'idle' }
  }

  async function buyPremium(): Promise<void> {
    setState({ status: 'buying' })
    try {
      const purchase = await billing.purchase(PREMIUM_PRODUCT_ID)
      if (!purchase) return setState({ status: 'cancelled' })
      storePendingPurchases([purchase])
    } catch {
      return setState({ status: 'failed' })
    }
    setState(await confirmPurchases())
  }

  async function restorePurchases(): Promise<void> {
    setState({ status: 'restoring' })
    try {
      storePendingPurchases(await billing.restore())
    } catch {
      return setState({ status: 'restoreFailed' })
    }
    setState(await confirmPurchases())
  }

  async function retryConfirmation(): Promise<void> {
    setState({ status: 'buying' })
    setState(await confirmPurchases())
  }

  return { state, buyPremium, restorePurchases, retryConfirmation }
}
