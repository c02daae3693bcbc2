import { useTranslation } from 'react-i18next'

import Badge from '@/components/ui/Badge'
import Row from '@/components/ui/Row'
import type { ReceivedGift } from '@/lib/api/payments'

export default function RefundBadge({ gift }: { gift: ReceivedGift }) {
  const { t } = useTranslation()
  if (!gift.refund_status) return null
  return (
    <Row>
      <Badge
        label={t(`payouts.refund.statuses.${gift.refund_status}`)}
        tone={gift.refund_status === 'pending' ? 'warning' : 'neutral'}
      />
    </Row>
  )
}
