import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import LoadedScreen from '@/components/screen/LoadedScreen'
import SetupJobScreen from '@/components/staff/SetupJobScreen'
import { useSetupJob } from '@/hooks/useSetupJobs'

export default function SetupJobRoute() {
  const { t } = useTranslation()
  const { jobId } = useLocalSearchParams<{ jobId: string }>()
  return (
    <LoadedScreen title={t('staff.tabs.jobs')} query={useSetupJob(jobId)}>
      {(job) => <SetupJobScreen job={job} />}
    </LoadedScreen>
  )
}
