import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import EmptyState from '@/components/screen/EmptyState'
import ListScreen from '@/components/screen/ListScreen'
import Skeleton from '@/components/screen/Skeleton'
import { useReturns } from '@/hooks/useFinance'

import RefundQueueCard from './RefundQueueCard'

export default function RefundQueue({ tabs }: { tabs: ReactNode }) {
  const { t } = useTranslation()
  const returnsQuery = useReturns()
  return (
    <ListScreen
      title={t('finance.title')}
      query={returnsQuery}
      header={tabs}
      skeleton={<Skeleton height={280} />}
      list={{
        data: returnsQuery.data,
        keyExtractor: (entry) => entry.id,
        renderItem: ({ item }) => <RefundQueueCard entry={item} />,
      }}
      emptyState={
        <EmptyState
          icon="checkmark-done-outline"
          title={t('finance.refunds.empty.title')}
          message={t('finance.refunds.empty.message')}
        />
      }
    />
  )
}
