import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import EmptyState from '@/components/screen/EmptyState'
import Screen from '@/components/screen/Screen'
import SiteSearch from '@/components/staff/SiteSearch'
import { formatCoupleNames } from '@/lib/text'

export default function PhoneRsvpRoute() {
  const { t } = useTranslation()
  return (
    <Screen kind="tab" title={t('staff.tabs.rsvp')}>
      <SiteSearch
        prompt={
          <EmptyState
            icon="call-outline"
            title={t('staff.rsvp.sitePrompt.title')}
            message={t('staff.rsvp.sitePrompt.message')}
          />
        }
        onSelect={(site) =>
          router.push({
            pathname: '/staff/rsvp/[siteId]',
            params: { siteId: site.id, couple: formatCoupleNames(site) },
          })
        }
      />
    </Screen>
  )
}
