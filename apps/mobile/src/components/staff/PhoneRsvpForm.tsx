import { useTranslation } from 'react-i18next'

import SeatAnswersFields from '@/components/guests/SeatAnswersFields'
import FormScreen from '@/components/screen/FormScreen'
import Button from '@/components/ui/Button'
import Row from '@/components/ui/Row'
import { usePhoneRsvpForm } from '@/hooks/usePhoneRsvp'
import type { StaffGuest } from '@/lib/api/staffConsole'
import { showToast } from '@/lib/feedback'
import { goBack } from '@/lib/navigation'

export default function PhoneRsvpForm({ siteId, guest }: { siteId: string; guest: StaffGuest }) {
  const { t } = useTranslation()
  const form = usePhoneRsvpForm(siteId, guest, () => {
    showToast(t('staff.rsvp.recorded'))
    goBack()
  })

  function answerAllSeats(isAttending: boolean): void {
    guest.seat_answers.forEach((_, index) =>
      form.setValue(`seat_answers.${index}.attending`, isAttending, { shouldDirty: true, shouldValidate: true }),
    )
  }

  return (
    <FormScreen
      title={guest.name}
      subtitle={t('staff.rsvp.subtitle', { count: guest.seats })}
      form={form}
      submitLabel={t('staff.rsvp.submit')}
    >
      {guest.seats > 1 && (
        <Row canWrap gap="small">
          <Button
            isCompact
            variant="muted"
            icon="checkmark-done"
            label={t('staff.rsvp.allAttend')}
            onPress={() => answerAllSeats(true)}
          />
          <Button
            isCompact
            variant="muted"
            icon="close"
            label={t('staff.rsvp.noneAttend')}
            onPress={() => answerAllSeats(false)}
          />
        </Row>
      )}
      <SeatAnswersFields control={form.control} guestName={guest.name} />
    </FormScreen>
  )
}
