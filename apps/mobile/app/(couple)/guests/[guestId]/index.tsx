import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import GuestPage from '@/components/guests/GuestPage'
import LoadedScreen from '@/components/screen/LoadedScreen'
import { useGuest } from '@/hooks/useGuests'

export default function GuestRoute() {
  const { t } = useTranslation()
  const { guestId } = useLocalSearchParams<{ guestId: string }>()
  return (
    <LoadedScreen title={t('guests.page.title')} query={useGuest(guestId)}>
      {(guest) => <GuestPage guest={guest} />}
    </LoadedScreen>
  )
}
