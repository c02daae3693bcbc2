import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native'

import { useIsNarrow } from '@/hooks/useIsNarrow'
import { useIsOnline } from '@/hooks/useConnection'
import { playTapHaptic } from '@/lib/haptics'
import { type ColorName, colors, MAX_CONTROL_FONT_SCALE, radii, sizes, spacing } from '@/theme'

import Icon, { type IconName } from './Icon'
import Touchable from './Touchable'
import Typography from './Typography'

const VARIANTS = {
  primary: { text: 'textOnPrimary', surface: { backgroundColor: colors.primary } },
  secondary: { text: 'textPrimary', surface: { borderWidth: 1.5, borderColor: colors.gold } },
  gold: { text: 'textPrimary', surface: { backgroundColor: colors.gold } },
  muted: { text: 'textPrimary', surface: { backgroundColor: colors.muted } },
  danger: { text: 'danger', surface: { backgroundColor: colors.dangerTint } },
  text: { text: 'goldText', surface: {} },
} satisfies Record<string, { text: ColorName; surface: ViewStyle }>

export interface ButtonProps {
  label: string
  onPress(): void
  variant?: keyof typeof VARIANTS
  icon?: IconName
  isCompact?: boolean
  isLoading?: boolean
  isDisabled?: boolean
  /** Disables the button while offline. Set it on every button that starts a write. */
  needsConnection?: boolean
  style?: StyleProp<ViewStyle>
}

export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading = false,
  isDisabled,
  needsConnection,
  style,
}: ButtonProps) {
  const isOnline = useIsOnline()
  const isNarrow = useIsNarrow()
  const isUnavailable = Boolean(isDisabled || (needsConnection && !isOnline))
  const { text, surface } = VARIANTS[variant]

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isUnavailable || isLoading}
      onPress={() => {
        playTapHaptic()
        onPress()
      }}
      style={[
        styles.button,
        surface,
        isNarrow && styles.narrow,
        isCompact && styles.compact,
        isUnavailable && styles.unavailable,
        style,
      ]}
    >
      {isLoading ? <ActivityIndicator color={colors[text]} /> : icon && !isNarrow && <Icon name={icon} color={text} />}
      <Typography
        variant={isCompact ? 'label' : 'bodyStrong'}
        color={text}
        align="center"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.section,
    paddingVertical: spacing.small,
    borderRadius: radii.sheet,
  },
  narrow: { paddingHorizontal: spacing.gap },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.cardPadding },
  unavailable: { opacity: 0.45 },
  label: { flexShrink: 1, minWidth: 0 },
})
