import { StyleSheet } from 'react-native'

import Column from '@/components/ui/Column'
import Row from '@/components/ui/Row'
import Typography from '@/components/ui/Typography'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import { colors, MAX_CONTROL_FONT_SCALE, spacing } from '@/theme'

interface DetailRowProps {
  label: string
  value: string
  /** Draws a rule above the row, as under a sum. */
  isTotal?: boolean
}

export default function DetailRow({ label, value, isTotal }: DetailRowProps) {
  const isNarrow = useIsNarrow()
  if (isNarrow) {
    return (
      <Column accessible gap="none" style={isTotal && styles.total}>
        <Typography variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {label}
        </Typography>
        <Typography variant="bodyStrong" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {value}
        </Typography>
      </Column>
    )
  }

  return (
    <Row accessible isSpread canWrap gap="tiny" style={isTotal && styles.total}>
      <Typography variant={isTotal ? 'bodyStrong' : 'body'} color={isTotal ? 'textPrimary' : 'textSecondary'}>
        {label}
      </Typography>
      <Typography variant={isTotal ? 'bodyStrong' : 'body'} align="right" style={styles.value}>
        {value}
      </Typography>
    </Row>
  )
}

const styles = StyleSheet.create({
  total: { paddingTop: spacing.gap, borderTopWidth: 1, borderTopColor: colors.border },
  value: { flexGrow: 1, flexShrink: 1 },
})
