import { queryOptions } from '@tanstack/react-query'

import { TRANSIENT_QUERY } from '@/lib/queryClient'

import { fetchAllPages, sendRequest } from './request'
import type { Site } from './sites'
import type { Schema } from './types'

export type Ownership = Schema<'Ownership'>
export type ReceivedInvitation = Schema<'ReceivedInvitation'>

export function buildOwnershipQuery(siteId: string) {
  return queryOptions({
    queryKey: ['site', siteId, 'owners'],
    queryFn: () => sendRequest('get', '/sites/{site_id}/owners', { params: { site_id: siteId } }),
  })
}

export function inviteCoOwner(siteId: string, email: string, idempotencyKey: string): Promise<Ownership> {
  const params = { site_id: siteId }
  return sendRequest('post', '/sites/{site_id}/co-owner-invitation', { params, body: { email }, idempotencyKey })
}

export function cancelCoOwnerInvitation(siteId: string): Promise<void> {
  return sendRequest('delete', '/sites/{site_id}/co-owner-invitation', { params: { site_id: siteId } })
}

export function removeCoOwner(siteId: string): Promise<void> {
  return sendRequest('delete', '/sites/{site_id}/co-owner', { params: { site_id: siteId } })
}

export function buildReceivedInvitationsQuery() {
  return queryOptions({
    queryKey: ['account', 'invitations'],
    queryFn: () => fetchAllPages('/me/co-owner-invitations', {}),
    ...TRANSIENT_QUERY,
  })
}

export function acceptCoOwnerInvitation(invitationId: string, idempotencyKey: string): Promise<Site> {
  const params = { invitation_id: invitationId }
  return sendRequest('post', '/me/co-owner-invitations/{invitation_id}/accept', { params, idempotencyKey })
}

export function declineCoOwnerInvitation(invitationId: string): Promise<void> {
  return sendRequest('delete', '/me/co-owner-invitations/{invitation_id}', { params: { invitation_id: invitationId } })
}
