import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import DeleteButton from '@/components/form/DeleteButton'
import Screen from '@/components/screen/Screen'
import Button from '@/components/ui/Button'
import IconButton from '@/components/ui/IconButton'
import SectionHeading from '@/components/ui/SectionHeading'
import { useDeleteGuests } from '@/hooks/useGuests'
import type { Guest } from '@/lib/api/guests'

import GuestAnswerCard from './GuestAnswerCard'
import GuestContacts from './GuestContacts'
import GuestHistory from './GuestHistory'
import PersonalInvitation from './PersonalInvitation'

export default function GuestPage({ guest }: { guest: Guest }) {
  const { t } = useTranslation()
  const deletion = useDeleteGuests()
  const kind = guest.invited_at && guest.rsvp === 'pending' ? 'reminder' : 'invitation'
  const sendAction = {
    icon: 'paper-plane-outline',
    label: t(`guests.page.send.${kind}`),
    needsConnection: true,
    onPress: () => router.push({ pathname: '/guests/send', params: { kind, guestIds: guest.id } }),
  } as const
  const hasContact = guest.phone !== '' || guest.email !== ''
  const isMessageDue = hasContact && guest.rsvp === 'pending'

  return (
    <Screen
      title={guest.name}
      subtitle={guest.group}
      actions={
        <>
          {hasContact && !isMessageDue && <IconButton {...sendAction} />}
          <IconButton
            icon="create-outline"
            label={t('guests.edit')}
            needsConnection
            onPress={() => router.push(`/guests/${guest.id}/edit`)}
          />
        </>
      }
      footer={isMessageDue && <Button {...sendAction} />}
    >
      <GuestAnswerCard guest={guest} />
      <GuestContacts guest={guest} />
      <SectionHeading title={t('guests.page.invitation')} />
      <PersonalInvitation guest={guest} />
      <SectionHeading title={t('guests.history.title')} />
      <GuestHistory guestId={guest.id} />
      <DeleteButton
        label={t('guests.delete.label')}
        confirmTitle={t('guests.delete.title', { name: guest.name })}
        confirmMessage={t('guests.delete.message')}
        onDelete={() => deletion.mutateAsync([guest.id])}
      />
    </Screen>
  )
}
