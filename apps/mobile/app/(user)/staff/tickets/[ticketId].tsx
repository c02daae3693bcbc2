import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import LoadedScreen from '@/components/screen/LoadedScreen'
import TicketDetails from '@/components/staff/TicketDetails'
import ThreadScreen from '@/components/support/ThreadScreen'
import ActionButton from '@/components/ui/ActionButton'
import { useSendStaffMessage, useStaffTicket, useUpdateStaffTicket } from '@/hooks/useStaffTickets'

export default function StaffTicketRoute() {
  const { t } = useTranslation()
  const { ticketId } = useLocalSearchParams<{ ticketId: string }>()
  const sending = useSendStaffMessage(ticketId)
  const update = useUpdateStaffTicket(ticketId)

  return (
    <LoadedScreen title={t('staff.tabs.tickets')} query={useStaffTicket(ticketId)}>
      {(ticket) => {
        const isClosed = ticket.status === 'closed'
        return (
          <ThreadScreen
            subject={ticket.subject}
            messages={ticket.messages}
            ownSender="staff"
            header={<TicketDetails ticket={ticket} />}
            actions={
              <ActionButton
                isCompact
                variant="muted"
                icon={isClosed ? 'refresh' : 'checkmark-done'}
                label={t(isClosed ? 'staff.ticket.reopen' : 'staff.ticket.close')}
                onAction={() => update.mutateAsync({ status: isClosed ? 'open' : 'closed' })}
              />
            }
            placeholder={t(ticket.requester ? 'staff.ticket.reply' : 'staff.ticket.note')}
            onSend={sending.mutateAsync}
          />
        )
      }}
    </LoadedScreen>
  )
}
