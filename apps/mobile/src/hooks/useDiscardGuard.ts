import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useTranslation } from 'react-i18next'

import { confirmAction } from '@/lib/feedback'

/** Asks before the back button or gesture discards typed text. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation()
  const navigation = useNavigation()

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
    })
    if (isConfirmed) navigation.dispatch(data.action)
  })
}
