import { router, useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import EmptyState from '@/components/screen/EmptyState'
import Screen from '@/components/screen/Screen'
import SearchResults from '@/components/staff/SearchResults'
import StaffGuestRow from '@/components/staff/StaffGuestRow'
import { useStaffGuestSearch } from '@/hooks/usePhoneRsvp'

export default function GuestSearchRoute() {
  const { t } = useTranslation()
  const { siteId, couple } = useLocalSearchParams<{ siteId: string; couple?: string }>()

  return (
    <Screen title={couple ?? t('staff.tabs.rsvp')}>
      <SearchResults
        search={useStaffGuestSearch(siteId)}
        placeholder={t('staff.rsvp.search')}
        prompt={
          <EmptyState
            icon="person-outline"
            title={t('staff.rsvp.guestPrompt.title')}
            message={t('staff.rsvp.guestPrompt.message')}
          />
        }
        noMatchMessage={t('staff.rsvp.noMatch')}
        renderResult={(guest) => (
          <StaffGuestRow
            key={guest.id}
            guest={guest}
            onPress={() => router.push(`/staff/rsvp/${siteId}/${guest.id}`)}
          />
        )}
      />
    </Screen>
  )
}
