import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import EmptyState from '@/components/screen/EmptyState'
import Screen from '@/components/screen/Screen'
import { useWhatsappQueue } from '@/hooks/useInvitations'
import type { Guest } from '@/lib/api/guests'
import type { MessageKind } from '@/lib/api/invitations'

import WhatsappStep from './WhatsappStep'
import WhatsappUndo from './WhatsappUndo'

export default function WhatsappQueueScreen({ guests, kind }: { guests: Guest[]; kind: MessageKind }) {
  const { t } = useTranslation()
  const queue = useWhatsappQueue(guests, kind)

  if (queue.currentGuest) {
    return <WhatsappStep guest={queue.currentGuest} kind={kind} guestCount={guests.length} queue={queue} />
  }
  return (
    <Screen title={t('invitations.whatsapp.title')} footer={queue.lastStep && <WhatsappUndo queue={queue} />}>
      <EmptyState
        icon="checkmark-done-outline"
        tone="success"
        title={t('invitations.whatsapp.finished')}
        message={t('invitations.whatsapp.sentCount', { count: queue.sentCount })}
        action={{ label: t('invitations.whatsapp.backToGuests'), onPress: () => router.dismissTo('/guests') }}
      />
    </Screen>
  )
}
