import { useTranslation } from 'react-i18next'

import Skeleton from '@/components/screen/Skeleton'
import Button from '@/components/ui/Button'
import Notice from '@/components/ui/Notice'
import { type PurchaseState, useHasPendingPurchase, usePremiumProduct, usePurchaseFlow } from '@/hooks/usePremium'
import { useScreenStatus } from '@/hooks/useScreenQuery'
import { translateErrorCode } from '@/i18n/errors'
import type { Billing } from '@/lib/billing'
import { radii, sizes } from '@/theme'

import PurchaseUnavailable from './PurchaseUnavailable'

function OutcomeNotice({ state }: { state: PurchaseState }) {
  const { t } = useTranslation()
  switch (state.status) {
    case 'cancelled':
    case 'nothingToRestore':
      return <Notice message={t(`premium.outcomes.${state.status}`)} />
    case 'failed':
    case 'restoreFailed':
      return <Notice tone="danger" message={t(`premium.outcomes.${state.status}`)} />
    case 'refused':
      return <Notice tone="danger" message={translateErrorCode(state.errorCode)} />
    default:
      return null
  }
}

/** The buttons that buy or restore premium, with the outcome of the last attempt. */
export default function PurchaseControls({ billing, layoutId }: { billing: Billing; layoutId?: string }) {
  const { t } = useTranslation()
  const productQuery = usePremiumProduct(billing)
  const productStatus = useScreenStatus(productQuery)
  const hasPendingPurchase = useHasPendingPurchase()
  const { state, buyPremium, restorePurchases, retryConfirmation } = usePurchaseFlow(billing, layoutId)
  const isBusy = state.status === 'buying' || state.status === 'restoring'

  if (hasPendingPurchase) {
    return (
      <>
        <Notice tone="warning" title={t('premium.pending.title')} message={t('premium.pending.message')} />
        <Button label={t('premium.pending.action')} isLoading={isBusy} needsConnection onPress={retryConfirmation} />
      </>
    )
  }
  if (productStatus === 'loading') return <Skeleton height={sizes.control} radius={radii.pill} />
  if (productQuery.data === null) return <PurchaseUnavailable />
  if (!productQuery.data) {
    return (
      <>
        <Notice tone="danger" message={t('premium.storeUnreachable')} />
        <Button label={t('common.retry')} needsConnection onPress={() => void productQuery.refetch()} />
      </>
    )
  }
  return (
    <>
      <OutcomeNotice state={state} />
      <Button
        label={t('premium.buy', { price: productQuery.data.priceLabel })}
        isLoading={state.status === 'buying'}
        isDisabled={state.status === 'restoring'}
        needsConnection
        onPress={buyPremium}
      />
      <Button
        variant="text"
        isCompact
        label={t('premium.restore')}
        isLoading={state.status === 'restoring'}
        isDisabled={state.status === 'buying'}
        needsConnection
        onPress={restorePurchases}
      />
    </>
  )
}
