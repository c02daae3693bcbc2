import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import Screen from '@/components/screen/Screen'
import SupportContacts from '@/components/support/SupportContacts'
import SupportHoursCard from '@/components/support/SupportHoursCard'
import TicketRow from '@/components/support/TicketRow'
import TicketStatusBadge from '@/components/support/TicketStatusBadge'
import Button from '@/components/ui/Button'
import ListGroup from '@/components/ui/ListGroup'
import Notice from '@/components/ui/Notice'
import SectionHeading from '@/components/ui/SectionHeading'
import { useTickets } from '@/hooks/useTickets'

export default function SupportRoute() {
  const { t } = useTranslation()
  const { data: tickets, error, refetch } = useTickets()

  return (
    <Screen title={t('support.title')} subtitle={t('support.subtitle')}>
      <SupportHoursCard />
      <Button
        icon="chatbubble-ellipses-outline"
        variant="gold"
        label={t('support.tickets.start')}
        needsConnection
        onPress={() => router.push('/support/new')}
      />
      {error && !tickets && (
        <Notice tone="warning" icon="alert-circle-outline" message={t('support.tickets.loadFailed')}>
          <Button isCompact variant="text" label={t('common.retry')} needsConnection onPress={() => void refetch()} />
        </Notice>
      )}
      {tickets && tickets.length > 0 && (
        <>
          <SectionHeading title={t('support.tickets.title')} />
          <ListGroup>
            {tickets.map((ticket) => (
              <TicketRow
                key={ticket.id}
                ticket={ticket}
                badge={<TicketStatusBadge status={ticket.status} />}
                onPress={() => router.push(`/support/${ticket.id}`)}
              />
            ))}
          </ListGroup>
        </>
      )}
      <SupportContacts />
    </Screen>
  )
}
