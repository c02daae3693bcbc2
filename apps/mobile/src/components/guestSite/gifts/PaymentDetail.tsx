import { StyleSheet } from 'react-native'

import Row from '@/components/ui/Row'
import { useGuestTheme } from '@/hooks/useGuestSite'
import { spacing } from '@/theme'

import GuestText from '../ui/GuestText'

export default function PaymentDetail({ label, value }: { label: string; value: string }) {
  const { colors } = useGuestTheme()
  if (!value) return null
  return (
    <Row accessible isSpread canWrap style={[styles.row, { borderColor: colors.border }]}>
      <GuestText variant="caption" color="muted">
        {label}
      </GuestText>
      <GuestText selectable variant="strong" align="right" style={styles.value}>
        {value}
      </GuestText>
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { rowGap: 0, paddingTop: spacing.gap, borderTopWidth: 1 },
  value: { flexGrow: 1, flexShrink: 1, fontSize: 16 },
})
