import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import EmptyState from '@/components/screen/EmptyState'
import ListScreen from '@/components/screen/ListScreen'
import SetupJobCard from '@/components/staff/SetupJobCard'
import ChipRow from '@/components/ui/ChipRow'
import FilterChip from '@/components/ui/FilterChip'
import { useSetupJobs } from '@/hooks/useSetupJobs'
import type { SetupJobState } from '@/lib/api/staffConsole'

const JOB_STATES: SetupJobState[] = ['active', 'ended']

export default function SetupJobsRoute() {
  const { t } = useTranslation()
  const [selectedState, setSelectedState] = useState<SetupJobState>('active')
  const query = useSetupJobs(selectedState)

  return (
    <ListScreen
      kind="tab"
      title={t('staff.tabs.jobs')}
      query={query}
      header={
        <ChipRow>
          {JOB_STATES.map((state) => (
            <FilterChip
              key={state}
              label={t(`staff.jobs.states.${state}`)}
              isSelected={state === selectedState}
              onPress={() => setSelectedState(state)}
            />
          ))}
        </ChipRow>
      }
      emptyState={
        <EmptyState
          icon="color-wand-outline"
          title={t('staff.jobs.empty.title')}
          message={t(`staff.jobs.empty.${selectedState}`)}
        />
      }
      list={{
        data: query.data ?? [],
        keyExtractor: (job) => job.id,
        onEndReached: () => void query.fetchNextPage({ cancelRefetch: false }),
        renderItem: ({ item }) => <SetupJobCard job={item} />,
      }}
    />
  )
}
