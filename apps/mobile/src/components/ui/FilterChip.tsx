import { use, useEffect, useState } from 'react'
import { type LayoutRectangle, StyleSheet } from 'react-native'

import { playTapHaptic } from '@/lib/haptics'
import { colors, MAX_CONTROL_FONT_SCALE, radii, sizes, spacing } from '@/theme'

import { ChipRowContext } from './ChipRow'
import Icon, { type IconName } from './Icon'
import Touchable from './Touchable'
import Typography from './Typography'

interface FilterChipProps {
  label: string
  isSelected?: boolean
  icon?: IconName
  onPress(): void
}

export default function FilterChip({ label, isSelected = false, icon, onPress }: FilterChipProps) {
  const color = isSelected ? 'textOnPrimary' : 'textPrimary'
  const scrollToChip = use(ChipRowContext)
  const [layout, setLayout] = useState<LayoutRectangle>()

  useEffect(() => {
    if (isSelected && layout) scrollToChip?.(layout)
  }, [isSelected, layout, scrollToChip])

  return (
    <Touchable
      aria-selected={isSelected}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      onPress={() => {
        playTapHaptic()
        onPress()
      }}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Typography variant="label" color={color} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.cardPadding,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
})
