import { useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { z } from 'zod'

import limits from '@/generated/limits.json'
import {
  buildStaffMembersQuery,
  buildStaffTicketQuery,
  buildTicketQueueQuery,
  logContact,
  markStaffTicketRead,
  sendStaffMessage,
  type StaffTicketChanges,
  type StaffTicketThread,
  type TicketFilters,
  updateStaffTicket,
} from '@/lib/api/staffConsole'
import { buildTextSchema } from '@/lib/validation'

import { useApiForm } from './useApiForm'
import { useApiMutation } from './useApiMutation'
import { ticketSchema, useMarkAsRead } from './useTickets'

export const CONTACT_CHANNELS = ['phone', 'whatsapp', 'email', 'social'] as const

const loggedContactSchema = ticketSchema.extend({
  channel: z.enum(CONTACT_CHANNELS),
  contact: buildTextSchema(limits.LoggedContactRequest.contact),
  site_id: z.string().nullable(),
})

export function useTicketQueue(filters: TicketFilters) {
  return useInfiniteQuery(buildTicketQueueQuery(filters))
}

/** Loads the thread, and marks each message as read while it is on screen. */
export function useStaffTicket(ticketId: string) {
  const query = useQuery(buildStaffTicketQuery(ticketId))
  useMarkAsRead(query.data, markStaffTicketRead)
  return query
}

export function useStaffMembers() {
  return useQuery(buildStaffMembersQuery())
}

export function useUpdateStaffTicket(ticketId: string) {
  return useApiMutation(['tickets'], (changes: StaffTicketChanges) => updateStaffTicket(ticketId, changes))
}

export function useSendStaffMessage(ticketId: string) {
  return useApiMutation(['tickets'], (text: string, key) => sendStaffMessage(ticketId, text, key))
}

export function useLoggedContactForm(onSaved: (ticket: StaffTicketThread) => void) {
  const creation = useApiMutation(['tickets'], logContact)
  return useApiForm({
    schema: loggedContactSchema,
    defaultValues: { channel: 'phone', contact: '', subject: '', body: '', site_id: null },
    save: (values) => creation.mutateAsync(values),
    onSaved,
  })
}
