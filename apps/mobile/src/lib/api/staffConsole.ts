import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query'

import { TRANSIENT_QUERY } from '@/lib/queryClient'

import { fetchAllPages, sendRequest } from './request'
import type { QueryParams, Schema } from './types'

export type StaffTicket = Schema<'StaffTicket'>
export type StaffTicketThread = Schema<'StaffTicketThread'>
export type StaffTicketChanges = Schema<'PatchedStaffTicketUpdateRequest'>
export type TicketFilters = Pick<NonNullable<QueryParams<'get', '/staff/tickets'>>, 'status' | 'channel' | 'assignment'>
export type SiteSummary = Schema<'SiteSummary'>
export type StaffGuest = Schema<'StaffGuest'>
export type StaffSetupJob = Schema<'StaffSetupJob'>
export type SetupJobState = 'active' | 'ended'

// The console shows other people's data, so none of its queries is stored on the device.
const PAGED_QUERY = {
  initialPageParam: 1,
  getNextPageParam: (lastPage: { next: string | null }, pages: unknown[]) => (lastPage.next ? pages.length + 1 : null),
  ...TRANSIENT_QUERY,
}

export function buildTicketQueueQuery(filters: TicketFilters) {
  return infiniteQueryOptions({
    queryKey: ['tickets', 'queue', filters],
    queryFn: ({ pageParam }) => sendRequest('get', '/staff/tickets', { query: { ...filters, page: pageParam } }),
    select: ({ pages }) => pages.flatMap((page) => page.results),
    ...PAGED_QUERY,
  })
}

export function buildStaffTicketQuery(ticketId: string) {
  return queryOptions({
    queryKey: ['tickets', 'staff', ticketId],
    queryFn: () => sendRequest('get', '/staff/tickets/{ticket_id}', { params: { ticket_id: ticketId } }),
    ...TRANSIENT_QUERY,
  })
}

export function buildStaffMembersQuery() {
  return queryOptions({
    queryKey: ['staffMembers'],
    queryFn: () => fetchAllPages('/staff/members', {}),
    ...TRANSIENT_QUERY,
  })
}

export function logContact(body: Schema<'LoggedContactRequest'>, idempotencyKey: string): Promise<StaffTicketThread> {
  return sendRequest('post', '/staff/tickets', { body, idempotencyKey })
}

export function updateStaffTicket(ticketId: string, body: StaffTicketChanges): Promise<StaffTicketThread> {
  return sendRequest('patch', '/staff/tickets/{ticket_id}', { params: { ticket_id: ticketId }, body })
}

export function sendStaffMessage(ticketId: string, text: string, idempotencyKey: string): Promise<StaffTicketThread> {
  const params = { ticket_id: ticketId }
  return sendRequest('post', '/staff/tickets/{ticket_id}/messages', { params, body: { body: text }, idempotencyKey })
}

export function markStaffTicketRead(ticketId: string): Promise<void> {
  return sendRequest('post', '/staff/tickets/{ticket_id}/read', { params: { ticket_id: ticketId } })
}

export function buildSiteSearchQuery(search: string) {
  return queryOptions({
    queryKey: ['siteSearch', search],
    queryFn: () => fetchAllPages('/staff/sites', { query: { search } }),
    ...TRANSIENT_QUERY,
  })
}

export function buildGuestSearchQuery(siteId: string, search: string) {
  return queryOptions({
    queryKey: ['guests', siteId, 'staffSearch', search],
    queryFn: () => fetchAllPages('/staff/sites/{site_id}/guests', { params: { site_id: siteId }, query: { search } }),
    staleTime: 0,
    ...TRANSIENT_QUERY,
  })
}

export function buildStaffGuestQuery(siteId: string, guestId: string) {
  return queryOptions({
    queryKey: ['guests', siteId, 'staff', guestId],
    queryFn: () =>
      sendRequest('get', '/staff/sites/{site_id}/guests/{guest_id}/rsvp', {
        params: { site_id: siteId, guest_id: guestId },
      }),
    ...TRANSIENT_QUERY,
    // The form starts from this answer, so it must be the current one.
    gcTime: 0,
  })
}

export function recordPhoneRsvp(
  siteId: string,
  guestId: string,
  body: Schema<'RsvpInputRequest'>,
): Promise<StaffGuest> {
  const params = { site_id: siteId, guest_id: guestId }
  return sendRequest('put', '/staff/sites/{site_id}/guests/{guest_id}/rsvp', { params, body })
}

export function buildSetupJobsQuery(state: SetupJobState) {
  return infiniteQueryOptions({
    queryKey: ['assistance', 'queue', state],
    queryFn: ({ pageParam }) => sendRequest('get', '/staff/setup-jobs', { query: { state, page: pageParam } }),
    select: ({ pages }) => pages.flatMap((page) => page.results),
    ...PAGED_QUERY,
  })
}

export function buildSetupJobQuery(jobId: string) {
  return queryOptions({
    queryKey: ['assistance', 'staff', jobId],
    queryFn: () => sendRequest('get', '/staff/setup-jobs/{job_id}', { params: { job_id: jobId } }),
    ...TRANSIENT_QUERY,
  })
}

export function startSetupJob(jobId: string): Promise<StaffSetupJob> {
  return sendRequest('post', '/staff/setup-jobs/{job_id}/start', { params: { job_id: jobId } })
}

export function completeSetupJob(jobId: string): Promise<StaffSetupJob> {
  return sendRequest('post', '/staff/setup-jobs/{job_id}/complete', { params: { job_id: jobId } })
}
