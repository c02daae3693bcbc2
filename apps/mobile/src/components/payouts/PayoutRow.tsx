import { useTranslation } from 'react-i18next'

import Badge from '@/components/ui/Badge'
import ListItem from '@/components/ui/ListItem'
import { useFormatters } from '@/hooks/useFormatters'
import type { Payout } from '@/lib/api/payouts'

const STATUS_TONES = { requested: 'warning', sent: 'success', failed: 'danger' } as const

export default function PayoutRow({ payout }: { payout: Payout }) {
  const { t } = useTranslation()
  const { formatDate, formatMoney } = useFormatters()
  const dateText = formatDate(payout.finished_at ?? payout.created_at, 'long')
  const pendingText = payout.status === 'requested' && t('payouts.history.pending')
  const failureText = payout.failure_reason && t(`payouts.history.failureReasons.${payout.failure_reason}`)
  return (
    <ListItem
      title={formatMoney(payout.amount_cents)}
      subtitle={[dateText, pendingText, failureText].filter(Boolean).join('\n')}
      trailing={<Badge label={t(`payouts.history.statuses.${payout.status}`)} tone={STATUS_TONES[payout.status]} />}
    />
  )
}
