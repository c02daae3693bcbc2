import { useTranslation } from 'react-i18next'

import FormScreen from '@/components/screen/FormScreen'
import Button from '@/components/ui/Button'
import Row from '@/components/ui/Row'
import { usePhoneRsvpForm } from '@/hooks/usePhoneRsvp'
import type { StaffGuest } from '@/lib/api/staffConsole'
import { showToast } from '@/lib/feedback'
import { goBack } from '@/lib/navigation'

import PhoneRsvpSeat from './PhoneRsvpSeat'

export default function PhoneRsvpForm({ siteId, guest }: { siteId: string; guest: StaffGuest }) {
  const { t } = useTranslation()
  const form = usePhoneRsvpForm(siteId, guest, () => {
    showToast(t('staff.rsvp.recorded'))
    goBack()
  })

  function answerAllSeats(isAttending: boolean): void {
    guest.seat_answers.forEach((_, index) =>
      form.setValue(`seats.${index}.attending`, isAttending, { shouldDirty: true, shouldValidate: true }),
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
      {guest.seat_answers.map((seat, index) => (
        <PhoneRsvpSeat
          key={index}
          control={form.control}
          index={index}
          label={seat.name || t('staff.rsvp.seat', { number: index + 1 })}
        />
      ))}
    </FormScreen>
  )
}
