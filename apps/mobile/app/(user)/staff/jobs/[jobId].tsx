export default function SetupJobRoute() {
  const { t } = useTranslation()
  const { jobId } = useLocalSearchParams<{ jobId: string }>()
  return (
    <LoadedScreen title={t('staff.tabs.jobs')} query={useSetupJob(jobId)}>
      {(job) => <SetupJobScreen job={job} />}
    </LoadedScreen>
  )
}
