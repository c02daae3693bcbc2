import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import Button from '@/components/ui/Button'
import Notice from '@/components/ui/Notice'
import { useChooseLayout } from '@/hooks/useLayouts'
import { useLeavePicker } from '@/hooks/useLeavePicker'
import { useSite } from '@/hooks/useSite'
import { useUser } from '@/hooks/useUser'
import { getErrorCode } from '@/lib/requestError'
import { showErrorToast, showToast } from '@/lib/feedback'

/** Applies a layout, or opens Purchase if it is premium and the site has no unlock. */
export default function ChooseLayoutButton({ layoutId, isPremium }: { layoutId: string; isPremium: boolean }) {
  const { t } = useTranslation()
  const site = useSite()
  const isStaff = useUser().role === 'staff'
  const choice = useChooseLayout()
  const leavePicker = useLeavePicker()
  const isLocked = isPremium && !site.has_premium
  const openPurchase = () => router.push({ pathname: '/premium', params: { layoutId } })

  function applyLayout(): void {
    choice.mutate(layoutId, {
      onSuccess: () => {
        showToast(t('layouts.applied'))
        leavePicker()
      },
      onError: (error) =>
        getErrorCode(error) === 'premium_required' && !isStaff ? openPurchase() : showErrorToast(error),
    })
  }

  if (isLocked && isStaff) return <Notice icon="lock-closed-outline" message={t('layouts.ownersOnly')} />
  return (
    <Button
      label={t(isLocked ? 'layouts.useWithPremium' : 'layouts.use')}
      icon={isLocked ? 'sparkles' : undefined}
      isLoading={choice.isPending}
      needsConnection
      onPress={isLocked ? openPurchase : applyLayout}
    />
  )
}
