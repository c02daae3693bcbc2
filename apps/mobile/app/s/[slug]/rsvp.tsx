import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import AnswerPage from '@/components/guestSite/rsvp/AnswerPage'
import ClosedNotice from '@/components/guestSite/rsvp/ClosedNotice'
import ConfirmationPage from '@/components/guestSite/rsvp/ConfirmationPage'
import LookupPage from '@/components/guestSite/rsvp/LookupPage'
import SupportPhone from '@/components/guestSite/rsvp/SupportPhone'
import GuestPage from '@/components/guestSite/ui/GuestPage'
import { useRememberedInvitation } from '@/hooks/useGuestRsvp'
import { useGuestSite } from '@/hooks/useGuestSite'
import type { Invitation } from '@/lib/api/guestRsvp'

type RsvpStep = { name: 'lookup' } | { name: 'answer' | 'confirmation'; invitation: Invitation }

export default function GuestRsvpRoute() {
  const { t } = useTranslation()
  const { sections } = useGuestSite()
  const remembered = useRememberedInvitation()
  const [step, setStep] = useState<RsvpStep>(
    remembered.invitation ? { name: 'answer', invitation: remembered.invitation } : { name: 'lookup' },
  )

  if (step.name === 'confirmation') {
    return (
      <ConfirmationPage
        confirmedCount={step.invitation.seats_confirmed ?? 0}
        onChange={() => setStep({ ...step, name: 'answer' })}
      />
    )
  }
  if (!sections.rsvp?.is_open) {
    return (
      <GuestPage title={t('guest.rsvp.navLabel')}>
        <ClosedNotice />
        <SupportPhone />
      </GuestPage>
    )
  }
  if (step.name === 'lookup') return <LookupPage onFound={(invitation) => setStep({ name: 'answer', invitation })} />
  return (
    <AnswerPage
      invitation={step.invitation}
      onAnswered={(invitation) => setStep({ name: 'confirmation', invitation })}
      onSearchAgain={() => setStep({ name: 'lookup' })}
    />
  )
}
