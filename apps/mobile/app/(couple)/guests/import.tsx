import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import ImportReviewScreen from '@/components/guestImport/ImportReviewScreen'
import EmptyState from '@/components/screen/EmptyState'
import Screen from '@/components/screen/Screen'
import Button from '@/components/ui/Button'
import Notice from '@/components/ui/Notice'
import { useImportFilePicker } from '@/hooks/useGuestImport'
import { translateError } from '@/i18n/errors'

export default function ImportRoute() {
  const { t } = useTranslation()
  const picker = useImportFilePicker()
  if (picker.data) return <ImportReviewScreen draft={picker.data} onChangeSource={picker.reset} />

  const failureNotice = picker.error && (
    <Notice tone="danger" title={t('guests.import.failed')} message={translateError(picker.error)} />
  )

  return (
    <Screen title={t('guests.import.title')} footer={failureNotice}>
      <EmptyState
        icon="document-text-outline"
        title={t('guests.import.heading')}
        message={t('guests.import.message')}
        action={{
          label: t('guests.import.pickFile'),
          needsConnection: true,
          isLoading: picker.isPending,
          onPress: () => picker.mutate(),
        }}
      >
        <Button
          variant="secondary"
          needsConnection
          label={t('guests.import.paste')}
          onPress={() => router.push('/guests/paste')}
        />
      </EmptyState>
      {!picker.error && <Notice icon="shield-checkmark-outline" message={t('guests.import.reassurance')} />}
    </Screen>
  )
}
