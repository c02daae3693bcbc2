import { StyleSheet, View, type ViewProps } from 'react-native'

import { spacing } from '@/theme'

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing
  /** Lets children move to the next line at large font sizes. */
  canWrap?: boolean
  isSpread?: boolean
}

export default function Row({ gap = 'gap', canWrap, isSpread, style, ...props }: RowProps) {
  return (
    <View
      style={[styles.row, { gap: spacing[gap] }, canWrap && styles.wrap, isSpread && styles.spread, style]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
})
