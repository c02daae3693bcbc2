import { StyleSheet, View, type ViewProps } from 'react-native'

import { spacing } from '@/theme'

interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing | 'none'
  /** Takes the remaining width of a Row. */
  isFlexible?: boolean
}

export default function Column({ gap = 'gap', isFlexible, style, ...props }: ColumnProps) {
  return <View style={[gap !== 'none' && { gap: spacing[gap] }, isFlexible && styles.flexible, style]} {...props} />
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
})
