import { useTranslation } from 'react-i18next'

import { useRememberedInvitation } from '@/hooks/useGuestRsvp'
import { useGuestNavigation } from '@/hooks/useGuestSite'
import type { SectionProps } from '@/lib/api/guestSite'

import GuestButton from '../ui/GuestButton'
import GuestCard from '../ui/GuestCard'
import GuestErrorAlert from '../ui/GuestErrorAlert'
import GuestText from '../ui/GuestText'
import ClosedNotice from './ClosedNotice'
import InvitationCard from './InvitationCard'
import SupportPhone from './SupportPhone'

export default function RsvpSection({ section }: SectionProps<'rsvp'>) {
  const { t } = useTranslation()
  const { openPage } = useGuestNavigation()
  const { invitation, isInvalid, forgetInvitation } = useRememberedInvitation()
  const deadline = (
    <GuestText color="muted" align="center">
      {t('guest.rsvp.deadline', { date: section.deadline_text })}
    </GuestText>
  )

  return (
    <>
      {!section.is_open && <ClosedNotice />}
      {section.is_open && invitation && (
        <InvitationCard invitation={invitation}>
          {deadline}
          <GuestButton variant="plain" label={t('guestSite.notMe')} onPress={forgetInvitation} />
        </InvitationCard>
      )}
      {section.is_open && !invitation && (
        <GuestCard>
          {deadline}
          {isInvalid && <GuestErrorAlert code="link_invalid" />}
          <GuestButton icon="search-outline" label={t('guest.rsvp.lookup.submit')} onPress={() => openPage('rsvp')} />
        </GuestCard>
      )}
      <SupportPhone />
    </>
  )
}
