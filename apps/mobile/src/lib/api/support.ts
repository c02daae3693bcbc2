import { queryOptions } from '@tanstack/react-query'

import { fetchAllPages, sendRequest } from './request'
import type { Schema } from './types'

export type Ticket = Schema<'Ticket'>
export type TicketThread = Schema<'TicketThread'>
export type TicketMessage = Schema<'TicketMessage'>
export type SupportContact = Schema<'SupportContact'>

export function buildSupportContactsQuery() {
  return queryOptions({
    queryKey: ['supportContacts'],
    queryFn: async () => (await sendRequest('get', '/support/status', {})).contacts,
  })
}

export function buildTicketsQuery() {
  return queryOptions({ queryKey: ['tickets', 'own'], queryFn: () => fetchAllPages('/tickets', {}) })
}

export function buildTicketQuery(ticketId: string) {
  return queryOptions({
    queryKey: ['tickets', 'own', ticketId],
    queryFn: () => sendRequest('get', '/tickets/{ticket_id}', { params: { ticket_id: ticketId } }),
  })
}

export function openTicket(body: Schema<'TicketInputRequest'>, idempotencyKey: string): Promise<TicketThread> {
  return sendRequest('post', '/tickets', { body, idempotencyKey })
}

export function sendTicketMessage(ticketId: string, text: string, idempotencyKey: string): Promise<TicketThread> {
  const params = { ticket_id: ticketId }
  return sendRequest('post', '/tickets/{ticket_id}/messages', { params, body: { body: text }, idempotencyKey })
}

export function markTicketRead(ticketId: string): Promise<void> {
  return sendRequest('post', '/tickets/{ticket_id}/read', { params: { ticket_id: ticketId } })
}
