import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import SendForm from '@/components/invitations/SendForm'
import SendingGate from '@/components/invitations/SendingGate'
import LoadedScreen from '@/components/screen/LoadedScreen'
import { useGuests } from '@/hooks/useGuests'
import { selectGuests } from '@/lib/guestList'
import { parseMessageKind } from '@/lib/recipients'

export default function SendRoute() {
  const title = useTranslation().t('invitations.send.title')
  const { kind, guestIds } = useLocalSearchParams<{ kind?: string; guestIds?: string }>()
  return (
    <SendingGate title={title}>
      <LoadedScreen title={title} query={useGuests()}>
        {(guests) => (
          <SendForm
            guests={guests}
            selectedGuests={selectGuests(guests, guestIds)}
            initialKind={parseMessageKind(kind)}
          />
        )}
      </LoadedScreen>
    </SendingGate>
  )
}
