import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'

import { useGuestNavigation } from '@/hooks/useGuestSite'
import type { Invitation } from '@/lib/api/guestRsvp'

import GuestButton from '../ui/GuestButton'
import GuestNotice from '../ui/GuestNotice'
import QuickAnswerButtons from './QuickAnswerButtons'

/** Greets a known guest with their saved answer, or with the buttons that give one. */
export default function InvitationCard({ invitation, children }: PropsWithChildren<{ invitation: Invitation }>) {
  const { t } = useTranslation()
  const { openPage, addToCalendar } = useGuestNavigation()
  const title = t('guest.rsvp.greeting', { name: invitation.name })

  if (invitation.rsvp === 'yes') {
    const message = t('guest.rsvp.confirmed.yesBody', { count: invitation.seats_confirmed })
    return (
      <GuestNotice icon="checkmark" title={title} message={message}>
        <GuestButton
          icon="calendar-outline"
          label={t('guest.events.addToCalendar')}
          onPress={() => addToCalendar()}
          needsConnection
        />
        <GuestButton variant="plain" label={t('guest.rsvp.changeOrAddDietary')} onPress={() => openPage('rsvp')} />
        {children}
      </GuestNotice>
    )
  }
  if (invitation.rsvp === 'no') {
    return (
      <GuestNotice icon="heart-outline" title={title} message={t('guest.rsvp.answeredNo')}>
        <GuestButton variant="secondary" label={t('guest.rsvp.change')} onPress={() => openPage('rsvp')} />
        {children}
      </GuestNotice>
    )
  }
  return (
    <GuestNotice
      icon="mail-open-outline"
      title={title}
      message={t('guest.rsvp.seatsReserved', { count: invitation.seats })}
    >
      <QuickAnswerButtons invitation={invitation} />
      {children}
    </GuestNotice>
  )
}
