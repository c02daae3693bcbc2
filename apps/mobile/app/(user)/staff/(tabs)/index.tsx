import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import EmptyState from '@/components/screen/EmptyState'
import ListScreen from '@/components/screen/ListScreen'
import FinanceLink from '@/components/staff/FinanceLink'
import QueueTicketRow from '@/components/staff/QueueTicketRow'
import TicketFilterChips from '@/components/staff/TicketFilterChips'
import IconButton from '@/components/ui/IconButton'
import ListRowFrame from '@/components/ui/ListRowFrame'
import { useTicketQueue } from '@/hooks/useStaffTickets'
import { useUser } from '@/hooks/useUser'
import type { TicketFilters } from '@/lib/api/staffConsole'

const DEFAULT_FILTERS: TicketFilters = { status: 'open' }

export default function TicketQueueRoute() {
  const { t } = useTranslation()
  const user = useUser()
  const [filters, setFilters] = useState(DEFAULT_FILTERS)
  const query = useTicketQueue(filters)
  const tickets = query.data ?? []
  const emptyKey = filters.status === 'open' && !filters.assignment && !filters.channel ? 'empty' : 'noMatch'
  const clearAction = { label: t('staff.queue.noMatch.action'), onPress: () => setFilters(DEFAULT_FILTERS) }

  return (
    <ListScreen
      kind="tab"
      title={t('staff.tabs.tickets')}
      actions={
        <IconButton
          variant="primary"
          icon="add"
          label={t('staff.contact.title')}
          needsConnection
          onPress={() => router.push('/staff/tickets/new')}
        />
      }
      query={query}
      header={
        <>
          {user.has_finance_permission && <FinanceLink />}
          <TicketFilterChips filters={filters} onChange={setFilters} />
        </>
      }
      emptyState={
        <EmptyState
          icon={emptyKey === 'empty' ? 'checkmark-done-outline' : 'options-outline'}
          title={t(`staff.queue.${emptyKey}.title`)}
          message={t(`staff.queue.${emptyKey}.message`)}
          action={emptyKey === 'noMatch' ? clearAction : undefined}
        />
      }
      list={{
        data: tickets,
        keyExtractor: (ticket) => ticket.id,
        onEndReached: () => void query.fetchNextPage({ cancelRefetch: false }),
        renderItem: ({ item, index }) => (
          <ListRowFrame isFirst={index === 0} isLast={index === tickets.length - 1}>
            <QueueTicketRow ticket={item} />
          </ListRowFrame>
        ),
      }}
    />
  )
}
