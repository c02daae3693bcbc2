import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import PayoutQueue from '@/components/finance/PayoutQueue'
import RefundQueue from '@/components/finance/RefundQueue'
import TransferQueue from '@/components/finance/TransferQueue'
import ChipRow from '@/components/ui/ChipRow'
import FilterChip from '@/components/ui/FilterChip'
import { useFinanceCounts } from '@/hooks/useFinance'

const QUEUES = [
  { name: 'transfers', countName: 'transfer_count', Queue: TransferQueue },
  { name: 'payouts', countName: 'payout_count', Queue: PayoutQueue },
  { name: 'refunds', countName: 'refund_count', Queue: RefundQueue },
] as const

export default function FinanceRoute() {
  const { t } = useTranslation()
  const [selectedIndex, setSelectedIndex] = useState(0)
  const counts = useFinanceCounts().data
  const { Queue } = QUEUES[selectedIndex]

  const tabs = (
    <ChipRow>
      {QUEUES.map(({ name, countName }, index) => (
        <FilterChip
          key={name}
          label={`${t(`finance.${name}.title`)} ${counts?.[countName] || ''}`.trim()}
          isSelected={index === selectedIndex}
          onPress={() => setSelectedIndex(index)}
        />
      ))}
    </ChipRow>
  )
  return <Queue tabs={tabs} />
}
