import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import RsvpEditor from '@/components/guests/RsvpEditor'
import LoadedScreen from '@/components/screen/LoadedScreen'
import { useGuest } from '@/hooks/useGuests'

export default function GuestAnswerRoute() {
  const { t } = useTranslation()
  const { guestId } = useLocalSearchParams<{ guestId: string }>()
  return (
    <LoadedScreen title={t('guests.answer.title')} query={useGuest(guestId)}>
      {(guest) => <RsvpEditor guest={guest} />}
    </LoadedScreen>
  )
}
