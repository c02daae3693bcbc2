import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import EmptyState from '@/components/screen/EmptyState'
import ListScreen from '@/components/screen/ListScreen'
import Badge from '@/components/ui/Badge'
import ListItem from '@/components/ui/ListItem'
import ListRowFrame from '@/components/ui/ListRowFrame'
import Notice from '@/components/ui/Notice'
import SearchField from '@/components/ui/SearchField'
import { useTransfers } from '@/hooks/useFinance'
import { useFormatters } from '@/hooks/useFormatters'
import type { FinancePayment } from '@/lib/api/finance'

const STATE_TONES = {
  waiting: 'warning',
  expired: 'neutral',
  paid: 'success',
  failed: 'danger',
  refunded: 'neutral',
} as const

export default function TransferQueue({ tabs }: { tabs: ReactNode }) {
  const { t } = useTranslation()
  const { formatDate, formatMoney } = useFormatters()
  const [search, setSearch] = useState('')
  const transfersQuery = useTransfers(search)
  const { results: transfers = [], count: totalCount = 0 } = transfersQuery.data ?? {}
  const emptyKey = search ? 'finance.transfers.noMatch' : 'finance.transfers.empty'

  function renderTransfer({ item, index }: { item: FinancePayment; index: number }) {
    const state = item.checkout_state
    return (
      <ListRowFrame isFirst={index === 0} isLast={index === transfers.length - 1}>
        <ListItem
          title={formatMoney(item.amount_cents, item.currency_code)}
          subtitle={`${item.giver_name}\n${item.reference}\n${formatDate(item.created_at, 'dateTime')}`}
          trailing={<Badge label={t(`finance.transfers.states.${state}`)} tone={STATE_TONES[state]} />}
          onPress={item.paid_at ? undefined : () => router.push(`/staff/finance/transfers/${item.reference}`)}
        />
      </ListRowFrame>
    )
  }

  return (
    <ListScreen
      title={t('finance.title')}
      query={transfersQuery}
      header={
        <>
          {tabs}
          <SearchField value={search} placeholder={t('finance.transfers.search')} onChangeText={setSearch} />
          {totalCount > transfers.length && (
            <Notice message={t('finance.transfers.partial', { shownCount: transfers.length, totalCount })} />
          )}
        </>
      }
      list={{ data: transfers, keyExtractor: (transfer) => transfer.id, renderItem: renderTransfer }}
      emptyState={
        <EmptyState
          icon={search ? 'search-outline' : 'checkmark-done-outline'}
          title={t(`${emptyKey}.title`)}
          message={t(`${emptyKey}.message`)}
        />
      }
    />
  )
}
