import Column from '@/components/ui/Column'
import type { FormController } from '@/hooks/useApiForm'
import { useIsOnline } from '@/hooks/useConnection'

import GuestButton from './GuestButton'
import GuestErrorAlert from './GuestErrorAlert'
import GuestOfflineNote from './GuestOfflineNote'

/** A form's submit button, with its failure or the reason that it is disabled. */
export default function GuestSubmit({ form, label }: { form: FormController; label: string }) {
  const isOnline = useIsOnline()
  return (
    <Column>
      {isOnline && <GuestErrorAlert code={form.errorCode} />}
      <GuestOfflineNote />
      <GuestButton label={label} onPress={form.submit} isLoading={form.isSaving} needsConnection />
    </Column>
  )
}
