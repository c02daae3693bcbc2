import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import LoadedScreen from '@/components/screen/LoadedScreen'
import ThreadScreen from '@/components/support/ThreadScreen'
import TicketStatusBadge from '@/components/support/TicketStatusBadge'
import Notice from '@/components/ui/Notice'
import Row from '@/components/ui/Row'
import { useSupportStatus, useSupportStatusText } from '@/hooks/useSupport'
import { useSendTicketMessage, useTicket } from '@/hooks/useTickets'

export default function TicketRoute() {
  const { t } = useTranslation()
  const { ticketId } = useLocalSearchParams<{ ticketId: string }>()
  const sending = useSendTicketMessage(ticketId)
  const { isOpen } = useSupportStatus()
  const statusText = useSupportStatusText()

  const notices = {
    open: <Notice icon="time-outline" title={isOpen ? undefined : statusText} message={t('support.thread.waiting')} />,
    answered: undefined,
    closed: <Notice icon="checkmark-done-outline" message={t('support.thread.closed')} />,
  }

  return (
    <LoadedScreen title={t('support.title')} query={useTicket(ticketId)}>
      {(ticket) => (
        <ThreadScreen
          subject={ticket.subject}
          messages={ticket.messages}
          ownSender="couple"
          header={
            <Row>
              <TicketStatusBadge status={ticket.status} />
            </Row>
          }
          notice={notices[ticket.status]}
          placeholder={t('support.thread.placeholder')}
          onSend={sending.mutateAsync}
        />
      )}
    </LoadedScreen>
  )
}
