import { useInfiniteQuery, useQuery } from '@tanstack/react-query'

import { buildAssistedSiteQuery } from '@/lib/api/sites'
import {
  buildSetupJobQuery,
  buildSetupJobsQuery,
  completeSetupJob,
  type SetupJobState,
  startSetupJob,
} from '@/lib/api/staffConsole'

import { useApiMutation } from './useApiMutation'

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
