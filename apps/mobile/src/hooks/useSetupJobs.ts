export function useSetupJobs(state: SetupJobState) {
  return useInfiniteQuery(buildSetupJobsQuery(state))
}

export function useSetupJob(jobId: string) {
  return useQuery(buildSetupJobQuery(jobId))
}

export function useStartSetupJob() {
  return useApiMutation(['assistance'], startSetupJob)
}

export function useCompleteSetupJob() {
  return useApiMutation(['assistance'], completeSetupJob)
}

export function useAssistedSite(siteId: string) {
  return useQuery(buildAssistedSiteQuery(siteId))
}
