import { useTranslation } from 'react-i18next'

import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { type SeatDraft, useAnswerForm } from '@/hooks/useGuestRsvp'
import type { Invitation } from '@/lib/api/guestRsvp'

import GuestButton from '../ui/GuestButton'
import GuestErrorAlert from '../ui/GuestErrorAlert'
import GuestPage from '../ui/GuestPage'
import GuestSubmit from '../ui/GuestSubmit'
import GuestText from '../ui/GuestText'
import SeatCard from './SeatCard'
import SupportPhone from './SupportPhone'

const STALE_INVITATION_CODES = ['rsvp_token_expired', 'guest_not_found', 'invitation_changed', 'too_many_seats']

interface AnswerPageProps {
  invitation: Invitation
  /** The unsent answers from before a new look-up. */
  draft: SeatDraft | undefined
  onAnswered(answered: Invitation): void
  onSearchAgain(draft: SeatDraft): void
}

export default function AnswerPage({ invitation, draft, onAnswered, onSearchAgain }: AnswerPageProps) {
  const { t } = useTranslation()
  const form = useAnswerForm(invitation, draft, onAnswered)
  const count = invitation.seats
  const hasInvalidSeat = Boolean(form.formState.errors.seat_answers)
  const errorCode = hasInvalidSeat ? 'seats_incomplete' : form.errorCode
  useDiscardGuard(form.hasUnsavedChanges || Boolean(draft))

  const getSeatTitle = (index: number) =>
    invitation.seat_answers?.[index].name ||
    (index === 0 ? invitation.name : t('guest.rsvp.seat.companion', { number: index }))

  return (
    <GuestPage title={t('guest.rsvp.greeting', { name: invitation.name })}>
      <GuestText color="muted" align="center">
        {t('guest.rsvp.seatsReserved', { count })} {t('guest.rsvp.answerPrompt', { count })}
      </GuestText>
      {Array.from({ length: count }, (_, index) => (
        <SeatCard
          key={index}
          control={form.control}
          index={index}
          title={getSeatTitle(index)}
          asksForName={count > 1}
        />
      ))}
      {STALE_INVITATION_CODES.includes(errorCode ?? '') ? (
        <>
          <GuestErrorAlert code={errorCode} />
          <GuestButton
            label={t('guest.rsvp.lookup.submit')}
            onPress={() => onSearchAgain(form.getValues('seat_answers'))}
          />
        </>
      ) : (
        <GuestSubmit form={{ ...form, errorCode }} label={t('guest.rsvp.submit')} />
      )}
      <SupportPhone />
    </GuestPage>
  )
}
