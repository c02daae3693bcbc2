import { StyleSheet } from 'react-native'

import Row from '@/components/ui/Row'
import { useGuestTheme } from '@/hooks/useGuestSite'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import { MAX_CONTROL_FONT_SCALE, spacing } from '@/theme'

import GuestText from '../ui/GuestText'

export default function PaymentDetail({ label, value }: { label: string; value: string }) {
  const { colors } = useGuestTheme()
  const isNarrow = useIsNarrow()
  if (!value) return null
  return (
    <Row accessible isSpread canWrap gap="tiny" style={[styles.row, { borderColor: colors.border }]}>
      <GuestText variant="caption" color="muted" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {label}
      </GuestText>
      <GuestText
        selectable
        variant="strong"
        align={isNarrow ? undefined : 'right'}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={[styles.value, isNarrow && styles.stackedValue]}
      >
        {value}
      </GuestText>
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.gap, borderTopWidth: 1 },
  value: { flexGrow: 1, flexShrink: 1, minWidth: 0, fontSize: 16 },
  stackedValue: { width: '100%' },
})
