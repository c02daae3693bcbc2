import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import BalancePanel from '@/components/payouts/BalancePanel'
import PayoutButton from '@/components/payouts/PayoutButton'
import PayoutRow from '@/components/payouts/PayoutRow'
import PayoutSummary from '@/components/payouts/PayoutSummary'
import StatementRow from '@/components/payouts/StatementRow'
import EmptyState from '@/components/screen/EmptyState'
import ListScreen from '@/components/screen/ListScreen'
import ListSkeleton from '@/components/screen/ListSkeleton'
import LoadedScreen from '@/components/screen/LoadedScreen'
import ChipRow from '@/components/ui/ChipRow'
import FilterChip from '@/components/ui/FilterChip'
import ListRowFrame from '@/components/ui/ListRowFrame'
import { useBalance, usePayouts } from '@/hooks/usePayouts'
import { useReceivedGifts } from '@/hooks/useReceivedGifts'
import type { ReceivedGift } from '@/lib/api/payments'
import type { Payout } from '@/lib/api/payouts'
import { invalidateTopics } from '@/lib/queryClient'

const LIST_NAMES = ['statement', 'history'] as const
const EMPTY_ICONS = { statement: 'receipt-outline', history: 'swap-horizontal-outline' } as const

export default function PayoutsRoute() {
  const { t } = useTranslation()
  const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>('statement')
  const balanceQuery = useBalance()
  const listQueries = { statement: useReceivedGifts(), history: usePayouts() }
  const { data, error } = listQueries[listName]
  const rows: (ReceivedGift | Payout)[] = data ?? []

  return (
    <LoadedScreen
      title={t('payouts.title')}
      query={balanceQuery}
      skeleton={
        <>
          <BalancePanel balance={undefined} />
          <ListSkeleton rowCount={2} />
          <ListSkeleton />
        </>
      }
    >
      {(balance) => (
        <ListScreen
          title={t('payouts.title')}
          query={{ data, error: error ?? balanceQuery.error, refetch: () => invalidateTopics(['payouts']) }}
          header={
            <>
              <PayoutSummary balance={balance} />
              <ChipRow>
                {LIST_NAMES.map((name) => (
                  <FilterChip
                    key={name}
                    label={t(`payouts.${name}.title`)}
                    isSelected={name === listName}
                    onPress={() => setListName(name)}
                  />
                ))}
              </ChipRow>
            </>
          }
          list={{
            data: rows,
            keyExtractor: (row) => row.id,
            renderItem: ({ item, index }) => (
              <ListRowFrame isFirst={index === 0} isLast={index === rows.length - 1}>
                {'giver_name' in item ? <StatementRow gift={item} /> : <PayoutRow payout={item} />}
              </ListRowFrame>
            ),
          }}
          emptyState={
            <EmptyState
              icon={EMPTY_ICONS[listName]}
              title={t(`payouts.${listName}.empty.title`)}
              message={t(`payouts.${listName}.empty.message`)}
            />
          }
          footer={<PayoutButton balance={balance} onRequested={() => setListName('history')} />}
        />
      )}
    </LoadedScreen>
  )
}
