import { useTranslation } from 'react-i18next'

import ChooseLayoutButton from '@/components/layouts/ChooseLayoutButton'
import Screen from '@/components/screen/Screen'
import Button from '@/components/ui/Button'
import Notice from '@/components/ui/Notice'
import Typography from '@/components/ui/Typography'
import { useFormatters } from '@/hooks/useFormatters'
import { useLeavePicker } from '@/hooks/useLeavePicker'
import { useHasPendingPurchase } from '@/hooks/usePremium'
import { useSite } from '@/hooks/useSite'
import { useUser } from '@/hooks/useUser'
import { getServices } from '@/lib/services'

import PremiumBenefits from './PremiumBenefits'
import PremiumShowcase from './PremiumShowcase'
import PurchaseControls from './PurchaseControls'
import PurchaseUnavailable from './PurchaseUnavailable'

/** `layoutId` is the layout that the couple chose, which applies after the purchase. */
export default function PremiumScreen({ layoutId }: { layoutId?: string }) {
  const { t } = useTranslation()
  const site = useSite()
  const isStaff = useUser().role === 'staff'
  const { formatDate } = useFormatters()
  const leavePicker = useLeavePicker()
  const isActive = !useHasPendingPurchase() && site.has_premium
  const { billing } = getServices()
  const isLayoutApplied = layoutId === site.effective_layout_id

  function renderFooter() {
    if (isStaff) return <Notice icon="lock-closed-outline" message={t('layouts.ownersOnly')} />
    if (isActive && layoutId && !isLayoutApplied) return <ChooseLayoutButton layoutId={layoutId} isPremium />
    if (isActive) return <Button label={t('premium.active.action')} onPress={leavePicker} />
    return billing ? <PurchaseControls billing={billing} layoutId={layoutId} /> : <PurchaseUnavailable />
  }

  return (
    <Screen title={t(isActive ? 'premium.active.title' : 'premium.title')} footer={renderFooter()}>
      {isActive && site.premium_until && (
        <Notice
          tone="success"
          title={isLayoutApplied ? t('layouts.applied') : undefined}
          message={t('premium.active.until', { date: formatDate(site.premium_until, 'long') })}
        />
      )}
      <PremiumShowcase layoutId={layoutId ?? site.layout_id} />
      <PremiumBenefits />
      <Typography variant="caption" color="textSecondary" align="center">
        {t('premium.terms')}
      </Typography>
    </Screen>
  )
}
