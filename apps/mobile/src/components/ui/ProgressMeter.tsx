import { StyleSheet, View } from 'react-native'

import { type ColorName, colors, radii } from '@/theme'

interface ProgressMeterProps {
  /** Each `fraction` is a share of the whole width, from 0 to 1. */
  segments: { fraction: number; color: ColorName }[]
}

/** Decorative: the text beside it gives the figures. */
export default function ProgressMeter({ segments }: ProgressMeterProps) {
  return (
    <View aria-hidden style={styles.track}>
      {segments.map(({ fraction, color }) => (
        <View key={color} style={{ width: `${(fraction || 0) * 100}%`, backgroundColor: colors[color] }} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
})
