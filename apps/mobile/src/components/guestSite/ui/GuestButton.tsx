import { StyleSheet } from 'react-native'

import ButtonBase, { type CommonButtonProps } from '@/components/ui/ButtonBase'
import { useGuestTheme } from '@/hooks/useGuestSite'
import { sizes, spacing } from '@/theme'

interface GuestButtonProps extends CommonButtonProps {
  variant?: 'primary' | 'secondary' | 'plain'
}

/** A button in the colors, font and radius of the site's layout. */
export default function GuestButton({ variant = 'primary', style, ...props }: GuestButtonProps) {
  const { colors, fonts, buttonRadius } = useGuestTheme()
  const isPrimary = variant === 'primary'

  return (
    <ButtonBase
      {...props}
      contentColor={isPrimary ? colors.on_button : colors.text}
      labelStyle={[styles.label, { fontFamily: fonts.bold }, variant === 'plain' && styles.underlined]}
      style={[
        variant === 'plain' ? styles.plain : styles.bordered,
        { borderRadius: buttonRadius, borderColor: colors.button },
        isPrimary && { backgroundColor: colors.button },
        style,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  bordered: { borderWidth: 1.5 },
  plain: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.small },
  label: { fontSize: 16, lineHeight: 24 },
  underlined: { textDecorationLine: 'underline' },
})
