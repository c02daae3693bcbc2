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
            <FilterChip key={state} label={t(`staff.jobs.states.${state}`)} isSelected={state === selectedState} onPress={() => setSelectedState(state)} />
          ))}
        </ChipRow>
      }
      emptyState={<EmptyState icon="color-wand-outline" title={t('staff.jobs.empty.title')} message={t(`staff.jobs.empty.${selectedState}`)} />}
      list={{
        data: query.data ?? [],
        keyExtractor: (job) => job.id,
        onEndReached: () => void query.fetchNextPage({ cancelRefetch: false }),
        renderItem: ({ item }) => <SetupJobCard job={item} />,
      }}
    />
  )
}
