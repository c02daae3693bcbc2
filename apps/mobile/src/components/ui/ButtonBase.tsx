import Ionicons from '@expo/vector-icons/Ionicons'
import { ActivityIndicator, type StyleProp, StyleSheet, Text, type TextStyle, type ViewStyle } from 'react-native'

import { useIsOnline } from '@/hooks/useConnection'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import { playTapHaptic } from '@/lib/haptics'
import { MAX_CONTROL_FONT_SCALE, sizes, spacing } from '@/theme'

import type { IconName } from './Icon'
import Touchable from './Touchable'

export interface CommonButtonProps {
  label: string
  onPress(): void
  icon?: IconName
  isCompact?: boolean
  isLoading?: boolean
  isDisabled?: boolean
  /** Set it on a button that is one of a set of filters. */
  isSelected?: boolean
  /** Disables the button while offline. Set it on every button that starts a write. */
  needsConnection?: boolean
  style?: StyleProp<ViewStyle>
}

interface ButtonBaseProps extends CommonButtonProps {
  /** The color of the label, the icon and the activity indicator. */
  contentColor: string
  labelStyle: StyleProp<TextStyle>
}

/** The layout and behavior of a button. Button and GuestButton add their theme's colors, font and radius. */
export default function ButtonBase({
  label,
  onPress,
  icon,
  isCompact,
  isLoading = false,
  isDisabled,
  isSelected,
  needsConnection,
  contentColor,
  labelStyle,
  style,
}: ButtonBaseProps) {
  const isOnline = useIsOnline()
  const isNarrow = useIsNarrow()
  const isUnavailable = Boolean(isDisabled || (needsConnection && !isOnline))

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      aria-selected={isSelected}
      disabled={isUnavailable || isLoading}
      onPress={() => {
        playTapHaptic()
        onPress()
      }}
      style={[
        styles.button,
        isNarrow && styles.narrow,
        isCompact && styles.compact,
        isUnavailable && styles.unavailable,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={contentColor} />
      ) : (
        icon && !isNarrow && <Ionicons name={icon} size={sizes.icon} color={contentColor} aria-hidden />
      )}
      <Text maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} style={[styles.label, labelStyle, { color: contentColor }]}>
        {label}
      </Text>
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
  },
  narrow: { paddingHorizontal: spacing.gap },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.cardPadding },
  unavailable: { opacity: 0.45 },
  label: { flexShrink: 1, minWidth: 0, textAlign: 'center' },
})
