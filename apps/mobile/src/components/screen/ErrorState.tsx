import { useTranslation } from 'react-i18next'

import { translateError } from '@/i18n/errors'

import EmptyState from './EmptyState'

export default function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadFailed')}
      message={translateError(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  )
}
