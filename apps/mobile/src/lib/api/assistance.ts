import { queryOptions } from '@tanstack/react-query'

import { fetchAllPages, sendRequest } from './request'
import type { Schema } from './types'

export type SetupJob = Schema<'SetupJob'>
export type SetupSection = SetupJob['sections'][number]
export type StaffAction = Schema<'StaffAction'>

export const SETUP_SECTIONS = [
  'layout',
  'story',
  'events',
  'tips',
  'gifts',
  'album',
  'music',
] as const satisfies SetupSection[]

export function buildAssistedSetupQuery(siteId: string) {
  return queryOptions({
    queryKey: ['assistance', siteId, 'job'],
    queryFn: () => sendRequest('get', '/sites/{site_id}/assisted-setup', { params: { site_id: siteId } }),
  })
}

export function buildStaffActionsQuery(siteId: string) {
  return queryOptions({
    queryKey: ['assistance', siteId, 'actions'],
    queryFn: () => fetchAllPages('/sites/{site_id}/staff-actions', { params: { site_id: siteId } }),
  })
}

export async function requestSetup(
  siteId: string,
  body: Schema<'SetupJobInputRequest'>,
  idempotencyKey: string,
): Promise<void> {
  await sendRequest('post', '/sites/{site_id}/assisted-setup', { params: { site_id: siteId }, body, idempotencyKey })
}

export function revokeSetup(siteId: string): Promise<void> {
  return sendRequest('delete', '/sites/{site_id}/assisted-setup', { params: { site_id: siteId } })
}
