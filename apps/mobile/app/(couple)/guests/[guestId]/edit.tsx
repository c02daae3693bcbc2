import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import GuestEditor from '@/components/guests/GuestEditor'
import LoadedScreen from '@/components/screen/LoadedScreen'
import { useGuest } from '@/hooks/useGuests'

export default function EditGuestRoute() {
  const { t } = useTranslation()
  const { guestId } = useLocalSearchParams<{ guestId: string }>()
  return (
    <LoadedScreen title={t('guests.edit')} query={useGuest(guestId)}>
      {(guest) => <GuestEditor guest={guest} />}
    </LoadedScreen>
  )
}
