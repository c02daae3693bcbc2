import { useTranslation } from 'react-i18next'

import FormScreen from '@/components/screen/FormScreen'
import { useRsvpForm } from '@/hooks/useGuests'
import type { Guest } from '@/lib/api/guests'
import { showToast } from '@/lib/feedback'
import { goBack } from '@/lib/navigation'

import SeatAnswersFields from './SeatAnswersFields'

export default function RsvpEditor({ guest }: { guest: Guest }) {
  const { t } = useTranslation()
  const form = useRsvpForm(guest, () => {
    showToast(t('guests.answer.saved'))
    goBack()
  })

  return (
    <FormScreen
      title={t('guests.answer.title')}
      subtitle={t('guests.answer.subtitle', { name: guest.name })}
      form={form}
    >
      <SeatAnswersFields control={form.control} guestName={guest.name} />
    </FormScreen>
  )
}
