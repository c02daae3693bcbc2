import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import EmptyState from '@/components/screen/EmptyState'
import Button from '@/components/ui/Button'

export default function NoGuestsState() {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon="people-outline"
      title={t('guests.empty.title')}
      message={t('guests.empty.message')}
      action={{ label: t('guests.empty.import'), needsConnection: true, onPress: () => router.push('/guests/import') }}
    >
      <Button
        variant="secondary"
        needsConnection
        label={t('guests.empty.add')}
        onPress={() => router.push('/guests/new')}
      />
    </EmptyState>
  )
}
