import { useTranslation } from 'react-i18next'

import { useRememberedInvitation } from '@/hooks/useGuestRsvp'
import { useGuestNavigation } from '@/hooks/useGuestSite'
import type { SectionProps } from '@/lib/api/guestSite'

import GuestButton from '../ui/GuestButton'
import GuestErrorAlert from '../ui/GuestErrorAlert'
import GuestNotice from '../ui/GuestNotice'
import GuestText from '../ui/GuestText'
import ClosedNotice from './ClosedNotice'
import InvitationCard from './InvitationCard'
import SupportPhone from './SupportPhone'

export default function RsvpSection({ section }: SectionProps<'rsvp'>) {
  const { t } = useTranslation()
  const { openPage } = useGuestNavigation()
  const { invitation, isInvalid, forgetInvitation } = useRememberedInvitation()
  const deadline = t('guest.rsvp.deadline', { date: section.deadline_text })

  return (
    <>
      {!section.is_open && <ClosedNotice />}
      {section.is_open && invitation && (
        <InvitationCard invitation={invitation}>
          {invitation.rsvp !== 'yes' && invitation.rsvp !== 'no' && (
            <GuestText variant="caption" color="muted" align="center">
              {deadline}
            </GuestText>
          )}
          <GuestButton variant="plain" label={t('guestSite.notMe')} onPress={forgetInvitation} />
        </InvitationCard>
      )}
      {section.is_open && !invitation && (
        <GuestNotice icon="mail-open-outline" title={t('guestSite.rsvpPrompt')} message={deadline}>
          {isInvalid && <GuestErrorAlert code="link_invalid" />}
          <GuestButton icon="search-outline" label={t('guest.rsvp.lookup.submit')} onPress={() => openPage('rsvp')} />
        </GuestNotice>
      )}
      <SupportPhone />
    </>
  )
}
