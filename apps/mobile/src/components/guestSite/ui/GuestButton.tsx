import { ActivityIndicator, StyleSheet } from 'react-native'

import type { ButtonProps } from '@/components/ui/Button'
import Touchable from '@/components/ui/Touchable'
import { useIsOnline } from '@/hooks/useConnection'
import { useGuestTheme } from '@/hooks/useGuestSite'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import { playTapHaptic } from '@/lib/haptics'
import { MAX_CONTROL_FONT_SCALE, sizes, spacing } from '@/theme'

import GuestIcon from './GuestIcon'
import GuestText from './GuestText'

interface GuestButtonProps extends Omit<ButtonProps, 'variant'> {
  variant?: 'primary' | 'secondary' | 'plain'
}

export default function GuestButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading = false,
  isDisabled,
  needsConnection,
  style,
}: GuestButtonProps) {
  const { colors, buttonRadius } = useGuestTheme()
  const isOnline = useIsOnline()
  const isNarrow = useIsNarrow()
  const isUnavailable = Boolean(isDisabled || (needsConnection && !isOnline))
  const textColor = variant === 'primary' ? 'on_button' : 'ink'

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
        { borderRadius: buttonRadius, borderColor: colors.button },
        variant === 'primary' && { backgroundColor: colors.button },
        isCompact && styles.compact,
        variant === 'plain' && styles.plain,
        isUnavailable && styles.unavailable,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[textColor]} />
      ) : (
        icon && !isNarrow && <GuestIcon name={icon} color={textColor} />
      )}
      <GuestText
        variant="strong"
        color={textColor}
        align="center"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={[styles.label, variant === 'plain' && styles.underlined]}
      >
        {label}
      </GuestText>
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
    paddingHorizontal: spacing.screenPadding,
    paddingVertical: spacing.small,
    borderWidth: 1.5,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.cardPadding },
  plain: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.small, borderWidth: 0 },
  unavailable: { opacity: 0.45 },
  label: { flexShrink: 1, fontSize: 16 },
  underlined: { textDecorationLine: 'underline' },
})
