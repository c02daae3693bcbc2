import type { Summary } from '@/lib/api/summary'
import type { Schema } from '@/lib/api/types'
import { queryClient, SUMMARY_KEY } from '@/lib/queryClient'
import type { Push, PushMessage } from '@/lib/services'

/** Emits a test event whenever the cache learns of a new guest message or an unread support reply. */
export function createFakePush(): Push {
  let unreadMessageCount = Infinity
  let unreadTicketIds: string[] | undefined

  function listNewEvents(topic: unknown, data: unknown): PushMessage[] {
    if (topic === SUMMARY_KEY) {
      const previousCount = unreadMessageCount
      unreadMessageCount = (data as Summary).unread_message_count
      return unreadMessageCount > previousCount ? [{ type: 'message', wasOpened: false }] : []
    }
    if (topic === 'tickets' && Array.isArray(data)) {
      const previousIds = unreadTicketIds
      unreadTicketIds = (data as Schema<'Ticket'>[]).filter((ticket) => ticket.is_unread).map(({ id }) => id)
      const newIds = unreadTicketIds.filter((id) => previousIds && !previousIds.includes(id))
      return newIds.map((ticketId) => ({ type: 'ticket', ticketId, wasOpened: false }))
    }
    return []
  }

  return {
    register: async () => {
      unreadMessageCount = Infinity
      unreadTicketIds = undefined
    },
    onMessage: (listener) =>
      queryClient.getQueryCache().subscribe((event) => {
        if (event.type !== 'updated' || event.action.type !== 'success') return
        listNewEvents(event.query.queryKey[0], event.query.state.data).forEach(listener)
      }),
  }
}
