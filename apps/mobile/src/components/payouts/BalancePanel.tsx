import { LinearGradient } from 'expo-linear-gradient'
import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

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
      <View accessible style={styles.figures}>
        <Typography variant="caption" color="textOnPrimarySecondary">
          {t('payouts.balance.available')}
        </Typography>
        <Typography variant="figure" color="textOnPrimary">
          {balance ? formatMoney(balance.balance_cents) : '—'}
        </Typography>
        <Typography variant="caption" color="textOnPrimarySecondary">
          {balance ? t('payouts.balance.giftTotal', { amount: formatMoney(balance.gift_total_cents) }) : ' '}
        </Typography>
      </View>
      {children ? <View style={styles.action}>{children}</View> : null}
    </LinearGradient>
  )
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.small,
    padding: spacing.cardPadding,
    borderRadius: radii.card,
  },
  // The figures take a row's free space, so the button grows only when it wraps to its own row.
  figures: { flexGrow: 1000, flexShrink: 1, gap: 2 },
  action: { flexGrow: 1 },
})
