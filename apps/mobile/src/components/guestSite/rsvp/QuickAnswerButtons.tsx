import { useTranslation } from 'react-i18next'

import { useIsOnline } from '@/hooks/useConnection'
import { useSubmitRsvp } from '@/hooks/useGuestRsvp'
import { useGuestNavigation } from '@/hooks/useGuestSite'
import type { Invitation } from '@/lib/api/guestRsvp'
import { getErrorCode } from '@/lib/requestError'

import GuestButton from '../ui/GuestButton'
import GuestErrorAlert from '../ui/GuestErrorAlert'
import GuestOfflineNote from '../ui/GuestOfflineNote'

/** Answers for every seat with one tap. */
export default function QuickAnswerButtons({ invitation }: { invitation: Invitation }) {
  const { t } = useTranslation()
  const { openPage } = useGuestNavigation()
  const isOnline = useIsOnline()
  const submission = useSubmitRsvp(invitation)
  const count = invitation.seats

  const getButtonProps = (attending: boolean) => ({
    onPress: () => submission.mutate(Array.from({ length: count }, () => ({ attending }))),
    isLoading: submission.isPending && submission.variables[0].attending === attending,
    isDisabled: submission.isPending,
    needsConnection: true,
  })

  return (
    <>
      {isOnline && submission.error && <GuestErrorAlert code={getErrorCode(submission.error)} />}
      <GuestOfflineNote />
      <GuestButton icon="checkmark" label={t('guest.rsvp.everyoneYes', { count })} {...getButtonProps(true)} />
      {count > 1 && (
        <GuestButton variant="secondary" label={t('guest.rsvp.answerBySeat')} onPress={() => openPage('rsvp')} />
      )}
      <GuestButton variant="secondary" label={t('guest.rsvp.everyoneNo', { count })} {...getButtonProps(false)} />
    </>
  )
}
