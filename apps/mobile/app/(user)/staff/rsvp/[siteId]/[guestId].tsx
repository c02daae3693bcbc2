import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import LoadedScreen from '@/components/screen/LoadedScreen'
import PhoneRsvpForm from '@/components/staff/PhoneRsvpForm'
import { useStaffGuest } from '@/hooks/usePhoneRsvp'

export default function RecordRsvpRoute() {
  const { t } = useTranslation()
  const { siteId, guestId } = useLocalSearchParams<{ siteId: string; guestId: string }>()
  return (
    <LoadedScreen title={t('staff.tabs.rsvp')} query={useStaffGuest(siteId, guestId)}>
      {(guest) => <PhoneRsvpForm siteId={siteId} guest={guest} />}
    </LoadedScreen>
  )
}
