import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import Badge from '@/components/ui/Badge'
import Card from '@/components/ui/Card'
import ListItem from '@/components/ui/ListItem'
import { useFinanceCounts } from '@/hooks/useFinance'

export default function FinanceLink() {
  const { t } = useTranslation()
  const counts = useFinanceCounts().data
  const count = counts ? counts.transfer_count + counts.payout_count + counts.refund_count : 0

  return (
    <Card isFlush>
      <ListItem
        icon="wallet-outline"
        title={t('staff.finance.title')}
        subtitle={t('staff.finance.subtitle')}
        trailing={count > 0 ? <Badge tone="warning" label={String(count)} /> : undefined}
        onPress={() => router.push('/staff/finance')}
      />
    </Card>
  )
}
