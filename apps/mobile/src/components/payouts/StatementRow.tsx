import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import RefundBadge from '@/components/payments/RefundBadge'
import Row from '@/components/ui/Row'
import Touchable from '@/components/ui/Touchable'
import Typography from '@/components/ui/Typography'
import { useFormatters } from '@/hooks/useFormatters'
import type { ReceivedGift } from '@/lib/api/payments'
import { spacing } from '@/theme'

export default function StatementRow({ gift }: { gift: ReceivedGift }) {
  const { t } = useTranslation()
  const { formatDate, formatMoney } = useFormatters()
  const amount = formatMoney(gift.amount_cents)
  return (
    <Touchable onPress={() => router.push(`/received-gifts/${gift.id}`)} style={styles.row}>
      <Row isSpread canWrap style={styles.line}>
        <Typography variant="bodyStrong" style={styles.shrinking}>
          {gift.giver_name}
        </Typography>
        {gift.refund_status ? (
          <RefundBadge gift={gift} />
        ) : (
          <Typography variant="bodyStrong" color="success">
            +{formatMoney(gift.net_cents)}
          </Typography>
        )}
      </Row>
      <Row isSpread canWrap style={styles.line}>
        <Typography variant="caption" color="textSecondary">
          {formatDate(gift.paid_at, 'short')}
        </Typography>
        <Typography variant="caption" color="textSecondary" style={styles.shrinking}>
          {gift.refund_status ? amount : t('payouts.statement.breakdown', { amount, fee: formatMoney(gift.fee_cents) })}
        </Typography>
      </Row>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: spacing.cardPadding, paddingVertical: spacing.gap },
  line: { rowGap: 0 },
  shrinking: { flexShrink: 1 },
})
