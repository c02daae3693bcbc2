import { setStringAsync } from 'expo-clipboard'
import { useTranslation } from 'react-i18next'

import { showToast } from '@/lib/feedback'

import GuestButton from '../ui/GuestButton'

export default function CopyButton({ label, value }: { label: string; value: string }) {
  const { t } = useTranslation()
  return (
    <GuestButton
      icon="copy-outline"
      label={label}
      onPress={() => setStringAsync(value).then(() => showToast(t('guest.payment.copied')))}
    />
  )
}
