import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { z } from 'zod'

import limits from '@/generated/limits.json'
import {
  buildTicketQuery,
  buildTicketsQuery,
  markTicketRead,
  openTicket,
  sendTicketMessage,
  type Ticket,
  type TicketThread,
} from '@/lib/api/support'
import { buildTextSchema } from '@/lib/validation'

import { useApiForm } from './useApiForm'
import { useApiMutation } from './useApiMutation'
import { useIsOnline } from './useConnection'

export const ticketSchema = z.object({
  subject: buildTextSchema(limits.TicketInputRequest.subject),
  body: buildTextSchema(limits.TicketInputRequest.body),
})

export function useTickets() {
  return useQuery(buildTicketsQuery())
}

export function useUnreadTicketCount(): number {
  return useTickets().data?.filter((ticket) => ticket.is_unread).length ?? 0
}

/** Loads the thread, and marks each reply as read while it is on screen. */
export function useTicket(ticketId: string) {
  const query = useQuery(buildTicketQuery(ticketId))
  useMarkAsRead(query.data, markTicketRead)
  return query
}

export function useMarkAsRead(
  ticket: Pick<Ticket, 'id' | 'is_unread' | 'last_message_at'> | undefined,
  markRead: (ticketId: string) => Promise<void>,
): void {
  const { mutate } = useApiMutation(['tickets'], markRead)
  const unreadTicketId = ticket?.is_unread ? ticket.id : undefined
  const isOnline = useIsOnline()
  useEffect(() => {
    if (unreadTicketId && isOnline) mutate(unreadTicketId)
  }, [unreadTicketId, ticket?.last_message_at, isOnline, mutate])
}

export function useTicketForm(onSaved: (ticket: TicketThread) => void) {
  const creation = useApiMutation(['tickets'], openTicket)
  return useApiForm({
    schema: ticketSchema,
    defaultValues: { subject: '', body: '' },
    save: (values) => creation.mutateAsync(values),
    onSaved,
  })
}

export function useSendTicketMessage(ticketId: string) {
  return useApiMutation(['tickets'], (text: string, key) => sendTicketMessage(ticketId, text, key))
}
