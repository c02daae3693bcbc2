import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import TicketRow from '@/components/support/TicketRow'
import Badge from '@/components/ui/Badge'
import type { StaffTicket } from '@/lib/api/staffConsole'
import { formatCoupleNames } from '@/lib/text'

export default function QueueTicketRow({ ticket }: { ticket: StaffTicket }) {
  const { t } = useTranslation()
  const sender = ticket.contact || ticket.requester?.name || ticket.requester?.email
  return (
    <TicketRow
      ticket={ticket}
      icon={ticket.opened_by === 'system' ? 'flag-outline' : undefined}
      caption={[sender, ticket.site && formatCoupleNames(ticket.site)].filter(Boolean).join(' · ')}
      badge={
        <Badge
          tone={ticket.assignee ? 'neutral' : 'warning'}
          label={ticket.assignee?.name ?? t('staff.ticket.unassigned')}
        />
      }
      onPress={() => router.push(`/staff/tickets/${ticket.id}`)}
    />
  )
}
