import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import SendingGate from '@/components/invitations/SendingGate'
import WhatsappQueueScreen from '@/components/invitations/WhatsappQueueScreen'
import LoadedScreen from '@/components/screen/LoadedScreen'
import { useGuests } from '@/hooks/useGuests'
import { selectGuests } from '@/lib/guestList'
import { parseMessageKind } from '@/lib/recipients'

export default function WhatsappRoute() {
  const title = useTranslation().t('invitations.whatsapp.title')
  const { kind, guestIds } = useLocalSearchParams<{ kind?: string; guestIds?: string }>()
  return (
    <SendingGate title={title}>
      <LoadedScreen title={title} query={useGuests()}>
        {(guests) => <WhatsappQueueScreen guests={selectGuests(guests, guestIds)} kind={parseMessageKind(kind)} />}
      </LoadedScreen>
    </SendingGate>
  )
}
