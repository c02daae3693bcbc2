import { useTranslation } from 'react-i18next'

import SetupOverview from '@/components/assistance/SetupOverview'
import StaffActionRow from '@/components/assistance/StaffActionRow'
import ListScreen from '@/components/screen/ListScreen'
import QueryContent from '@/components/screen/QueryContent'
import Screen from '@/components/screen/Screen'
import Skeleton from '@/components/screen/Skeleton'
import ListRowFrame from '@/components/ui/ListRowFrame'
import Notice from '@/components/ui/Notice'
import SectionHeading from '@/components/ui/SectionHeading'
import { useAssistedSetup, useStaffActions } from '@/hooks/useAssistedSetup'

export default function AssistedSetupRoute() {
  const { t } = useTranslation()
  const setupQuery = useAssistedSetup()
  const actionsQuery = useStaffActions()
  const entries = actionsQuery.data ?? []

  const header = (
    <>
      <QueryContent query={setupQuery} skeleton={<Skeleton height={340} />}>
        {({ job }) => <SetupOverview job={job} />}
      </QueryContent>
      {(entries.length > 0 || setupQuery.data?.job) && <SectionHeading title={t('support.setup.log.title')} />}
    </>
  )

  if (!setupQuery.data) return <Screen title={t('support.setup.title')}>{header}</Screen>
  return (
    <ListScreen
      title={t('support.setup.title')}
      query={actionsQuery}
      header={header}
      emptyState={setupQuery.data.job && <Notice icon="list-outline" message={t('support.setup.log.empty')} />}
      list={{
        data: entries,
        keyExtractor: (entry) => entry.id,
        renderItem: ({ item, index }) => (
          <ListRowFrame isFirst={index === 0} isLast={index === entries.length - 1}>
            <StaffActionRow entry={item} />
          </ListRowFrame>
        ),
      }}
    />
  )
}
