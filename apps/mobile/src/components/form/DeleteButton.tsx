import { useTranslation } from 'react-i18next'

import ActionButton from '@/components/ui/ActionButton'
import { goBack } from '@/lib/navigation'

interface DeleteButtonProps {
  label: string
  confirmTitle: string
  confirmMessage: string
  onDelete(): Promise<unknown>
}

/** Asks, deletes the record that the screen edits, and leaves the screen. */
export default function DeleteButton({ label, confirmTitle, confirmMessage, onDelete }: DeleteButtonProps) {
  const { t } = useTranslation()
  return (
    <ActionButton
      variant="danger"
      icon="trash-outline"
      label={label}
      confirmation={{ title: confirmTitle, message: confirmMessage, confirmLabel: t('common.delete') }}
      onAction={() => onDelete().then(goBack)}
    />
  )
}
