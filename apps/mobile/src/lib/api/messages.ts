import { queryOptions } from '@tanstack/react-query'

import { TRANSIENT_QUERY } from '@/lib/queryClient'

import { fetchAllPages, sendRequest } from './request'
import type { Schema } from './types'

export type Message = Schema<'Message'>

export function buildMessagesQuery(siteId: string) {
  return queryOptions({
    queryKey: ['messages', siteId],
    queryFn: () => fetchAllPages('/sites/{site_id}/messages', { params: { site_id: siteId } }),
  })
}

export function setMessageApproval(siteId: string, messageId: string, approved: boolean): Promise<Message> {
  const params = { site_id: siteId, message_id: messageId }
  return sendRequest('patch', '/sites/{site_id}/messages/{message_id}', { params, body: { approved } })
}

export function deleteMessage(siteId: string, messageId: string): Promise<void> {
  return sendRequest('delete', '/sites/{site_id}/messages/{message_id}', {
    params: { site_id: siteId, message_id: messageId },
  })
}

export function markMessagesRead(siteId: string, ids: string[]): Promise<void> {
  return sendRequest('post', '/sites/{site_id}/messages/read', { params: { site_id: siteId }, body: { ids } })
}

export function buildMessageWallQuery(slug: string) {
  return queryOptions({
    queryKey: ['messages', 'wall', slug],
    queryFn: () => fetchAllPages('/guest/sites/{slug}/messages', { params: { slug } }),
    ...TRANSIENT_QUERY,
  })
}

export function leaveMessage(body: Schema<'MessageInputRequest'>, idempotencyKey: string) {
  return sendRequest('post', '/guest/messages', { body, idempotencyKey })
}
