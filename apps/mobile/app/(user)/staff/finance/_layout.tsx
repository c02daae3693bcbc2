import { Stack } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { stackOptions } from '@/components/navigation/stackOptions'
import EmptyState from '@/components/screen/EmptyState'
import Screen from '@/components/screen/Screen'
import { useUser } from '@/hooks/useUser'

export default function FinanceLayout() {
  const { t } = useTranslation()
  if (useUser().has_finance_permission) return <Stack screenOptions={stackOptions} />
  return (
    <Screen title={t('finance.title')}>
      <EmptyState
        tone="neutral"
        icon="lock-closed-outline"
        title={t('finance.forbidden.title')}
        message={t('finance.forbidden.message')}
      />
    </Screen>
  )
}
