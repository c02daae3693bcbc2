import { useTranslation } from 'react-i18next'

import ExportCard from '@/components/guests/ExportCard'
import Screen from '@/components/screen/Screen'
import Skeleton from '@/components/screen/Skeleton'
import { useSummary } from '@/hooks/useSummary'

export default function ExportRoute() {
  const { t } = useTranslation()
  return (
    <Screen
      title={t('guests.export.title')}
      query={useSummary()}
      skeleton={[0, 1].map((index) => (
        <Skeleton key={index} height={210} />
      ))}
    >
      {({ rsvp_counts: counts }) => (
        <>
          <ExportCard kind="guests" icon="people-outline" rowCount={counts.invitations.total} />
          <ExportCard kind="caterer" icon="restaurant-outline" rowCount={counts.people.yes} />
        </>
      )}
    </Screen>
  )
}
