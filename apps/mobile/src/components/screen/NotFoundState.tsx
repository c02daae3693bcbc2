import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import EmptyState from './EmptyState'

export default function NotFoundState() {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon="compass-outline"
      tone="neutral"
      title={t('common.notFound.title')}
      message={t('common.notFound.message')}
      action={{ label: t('common.notFound.action'), onPress: () => router.replace('/') }}
    />
  )
}
