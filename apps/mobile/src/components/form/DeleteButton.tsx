import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import Button from '@/components/ui/Button'
import { confirmAction, showErrorToast } from '@/lib/feedback'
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
  const [isDeleting, setIsDeleting] = useState(false)

  async function handlePress(): Promise<void> {
    if (!(await confirmAction({ title: confirmTitle, message: confirmMessage, confirmLabel: t('common.delete') })))
      return
    setIsDeleting(true)
    await onDelete().then(goBack, showErrorToast)
    setIsDeleting(false)
  }

  return (
    <Button
      variant="danger"
      icon="trash-outline"
      label={label}
      isLoading={isDeleting}
      needsConnection
      onPress={handlePress}
    />
  )
}
