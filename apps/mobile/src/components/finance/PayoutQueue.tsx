import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import EmptyState from '@/components/screen/EmptyState'
import ListScreen from '@/components/screen/ListScreen'
import Skeleton from '@/components/screen/Skeleton'
import Button from '@/components/ui/Button'
import { useFinancePayouts } from '@/hooks/useFinance'
import type { FinancePayout, PayoutFilter } from '@/lib/api/finance'

import PayoutFailureSheet from './PayoutFailureSheet'
import PayoutQueueCard from './PayoutQueueCard'

export default function PayoutQueue({ tabs }: { tabs: ReactNode }) {
  const { t } = useTranslation()
  const [status, setStatus] = useState<PayoutFilter>('requested')
  const [failedPayout, setFailedPayout] = useState<FinancePayout | null>(null)
  const payoutsQuery = useFinancePayouts(status)

  return (
    <>
      <ListScreen
        title={t('finance.title')}
        query={payoutsQuery}
        header={tabs}
        actions={
          <Button
            variant="text"
            isCompact
            label={t(status === 'sent' ? 'finance.payouts.showRequested' : 'finance.payouts.showSent')}
            onPress={() => setStatus(status === 'sent' ? 'requested' : 'sent')}
          />
        }
        skeleton={<Skeleton height={420} />}
        list={{
          data: payoutsQuery.data,
          keyExtractor: (payout) => payout.id,
          renderItem: ({ item }) => <PayoutQueueCard payout={item} onFail={() => setFailedPayout(item)} />,
        }}
        emptyState={
          <EmptyState
            icon="checkmark-done-outline"
            title={t(`finance.payouts.empty.${status}`)}
            message={t('finance.payouts.empty.message')}
          />
        }
      />
      {failedPayout && <PayoutFailureSheet payout={failedPayout} onClose={() => setFailedPayout(null)} />}
    </>
  )
}
