import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import RefundBadge from '@/components/payments/RefundBadge'
import Column from '@/components/ui/Column'
import Row from '@/components/ui/Row'
import Touchable from '@/components/ui/Touchable'
import Typography from '@/components/ui/Typography'
import { useFormatters } from '@/hooks/useFormatters'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import type { ReceivedGift } from '@/lib/api/payments'
import { spacing } from '@/theme'

export default function StatementRow({ gift }: { gift: ReceivedGift }) {
  const { t } = useTranslation()
  const { formatDate, formatMoney } = useFormatters()
  const amount = formatMoney(gift.amount_cents)
  const Heading = useIsNarrow() ? Column : Row
  const breakdown = t('payouts.statement.breakdown', { amount, fee: formatMoney(gift.fee_cents) })

  return (
    <Touchable onPress={() => router.push(`/received-gifts/${gift.id}`)} style={styles.row}>
      <Heading gap="tiny" style={styles.heading}>
        <Typography variant="bodyStrong" style={styles.name}>
          {gift.giver_name}
        </Typography>
        {!gift.refund_status && (
          <Typography variant="bodyStrong" color="success">
            +{formatMoney(gift.net_cents)}
          </Typography>
        )}
      </Heading>
      <Typography variant="caption" color="textSecondary">
        {formatDate(gift.paid_at, 'short')} · {gift.refund_status ? amount : breakdown}
      </Typography>
      <RefundBadge gift={gift} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { gap: spacing.tiny, paddingHorizontal: spacing.cardPadding, paddingVertical: spacing.gap },
  heading: { alignItems: 'flex-start', justifyContent: 'space-between' },
  name: { flexShrink: 1 },
})
