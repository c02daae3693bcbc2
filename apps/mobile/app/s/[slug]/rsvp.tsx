import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import AnswerPage from '@/components/guestSite/rsvp/AnswerPage'
import ClosedNotice from '@/components/guestSite/rsvp/ClosedNotice'
import ConfirmationPage from '@/components/guestSite/rsvp/ConfirmationPage'
import LookupPage from '@/components/guestSite/rsvp/LookupPage'
import SupportPhone from '@/components/guestSite/rsvp/SupportPhone'
import GuestButton from '@/components/guestSite/ui/GuestButton'
import GuestPage from '@/components/guestSite/ui/GuestPage'
import { type SeatDraft, useRememberedInvitation } from '@/hooks/useGuestRsvp'
import { useGuestNavigation, useGuestSite } from '@/hooks/useGuestSite'
import type { Invitation } from '@/lib/api/guestRsvp'

type RsvpStep =
  | { name: 'lookup'; draft?: SeatDraft }
  | { name: 'answer'; invitation: Invitation; draft?: SeatDraft }
  | { name: 'confirmation'; invitation: Invitation }

export default function GuestRsvpRoute() {
  const { t } = useTranslation()
  const { sections } = useGuestSite()
  const { returnHome } = useGuestNavigation()
  const { invitation: rememberedInvitation } = useRememberedInvitation()
  const [chosenStep, setStep] = useState<RsvpStep>()
  // After a deep link, the remembered invitation loads later than the first render.
  const step: RsvpStep =
    chosenStep ?? (rememberedInvitation ? { name: 'answer', invitation: rememberedInvitation } : { name: 'lookup' })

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
        <ClosedNotice>
          <GuestButton label={t('guest.site.backToSite')} onPress={() => returnHome()} />
        </ClosedNotice>
        <SupportPhone />
      </GuestPage>
    )
  }
  if (step.name === 'lookup') {
    return (
      <LookupPage
        hasDraft={Boolean(step.draft)}
        onFound={(invitation) => setStep({ name: 'answer', invitation, draft: step.draft })}
      />
    )
  }
  return (
    <AnswerPage
      invitation={step.invitation}
      draft={step.draft}
      onAnswered={(invitation) => setStep({ name: 'confirmation', invitation })}
      onSearchAgain={(draft) => setStep({ name: 'lookup', draft })}
    />
  )
}
