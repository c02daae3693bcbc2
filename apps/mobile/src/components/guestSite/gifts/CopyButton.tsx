import { setStringAsync } from 'expo-clipboard'
import { useTranslation } from 'react-i18next'

import { showToast } from '@/lib/feedback'

import GuestButton from '../ui/GuestButton'

interface CopyButtonProps {
  label: string
  value: string
  variant?: 'primary' | 'secondary'
}

export default function CopyButton({ label, value, variant }: CopyButtonProps) {
  const { t } = useTranslation()
  return (
    <GuestButton
      variant={variant}
      icon="copy-outline"
      label={label}
      onPress={() => setStringAsync(value).then(() => showToast(t('guest.payment.copied')))}
    />
  )
}
