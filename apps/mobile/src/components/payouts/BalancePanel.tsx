import { LinearGradient } from 'expo-linear-gradient'
import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import Row from '@/components/ui/Row'
import Typography from '@/components/ui/Typography'
import { useFormatters } from '@/hooks/useFormatters'
import type { Balance } from '@/lib/api/payouts'
import { colors, radii, spacing } from '@/theme'

/** The navy card. It shows a dash, never a zero, while `balance` is unknown. `children` is its button. */
export default function BalancePanel({ balance, children }: PropsWithChildren<{ balance: Balance | undefined }>) {
  const { t } = useTranslation()
  const { formatMoney } = useFormatters()
  return (
    <LinearGradient colors={[colors.primary, colors.primaryRaised]} start={[0, 0]} end={[1, 1]} style={styles.panel}>
      <Row isSpread canWrap gap="small">
        <View accessible style={styles.figures}>
          <Typography variant="caption" color="textOnPrimarySecondary">
            {t('payouts.balance.available')}
          </Typography>
          <Typography variant="figure" color="textOnPrimary">
            {balance ? formatMoney(balance.balance_cents) : '—'}
          </Typography>
        </View>
        {children}
      </Row>
      <Typography variant="caption" color="textOnPrimarySecondary">
        {balance ? t('payouts.balance.giftTotal', { amount: formatMoney(balance.gift_total_cents) }) : ' '}
      </Typography>
    </LinearGradient>
  )
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.tiny,
    padding: spacing.cardPadding,
    borderRadius: radii.card,
  },
  figures: { flexShrink: 1, gap: 2 },
})
