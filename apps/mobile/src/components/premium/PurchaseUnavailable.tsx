import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import Button from '@/components/ui/Button'
import Notice from '@/components/ui/Notice'

export default function PurchaseUnavailable() {
  const { t } = useTranslation()
  return (
    <>
      <Notice
        tone="gold"
        icon="storefront-outline"
        title={t('premium.unavailable.title')}
        message={t('premium.unavailable.message')}
      />
      <Button label={t('premium.unavailable.action')} onPress={() => router.push('/support')} />
    </>
  )
}
