import { Text, type TextProps, type TextStyle } from 'react-native'

import { type GuestColorName, useGuestSite, useGuestTheme } from '@/hooks/useGuestSite'

const HEADING_SIZES = { title: 32, cardTitle: 26 }
const HEADING_LINE_HEIGHT = 1.35

export const BODY_STYLES = {
  body: { fontSize: 17, lineHeight: 26 },
  strong: { fontSize: 17, lineHeight: 24 },
  caption: { fontSize: 15, lineHeight: 21 },
  eyebrow: { fontSize: 13, lineHeight: 18, letterSpacing: 2, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>

interface GuestTextProps extends TextProps {
  variant?: keyof typeof HEADING_SIZES | keyof typeof BODY_STYLES
  color?: GuestColorName
  align?: 'center' | 'right'
}

export default function GuestText({ variant = 'body', color, align, style, ...props }: GuestTextProps) {
  const { colors, fonts } = useGuestTheme()
  const { theme } = useGuestSite().presentation

  if (variant === 'title' || variant === 'cardTitle') {
    const fontSize = HEADING_SIZES[variant] * theme.heading_scale
    const headingStyle: TextStyle = {
      fontFamily: fonts.display,
      fontSize,
      lineHeight: fontSize * HEADING_LINE_HEIGHT,
      letterSpacing: fontSize * theme.heading_spacing,
      textTransform: theme.is_heading_uppercase ? 'uppercase' : 'none',
      color: colors[color ?? 'heading'],
      textAlign: align,
    }
    return <Text role="heading" maxFontSizeMultiplier={1.3} style={[headingStyle, style]} {...props} />
  }

  const fontFamily = variant === 'strong' || variant === 'eyebrow' ? fonts.bold : fonts.body
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[BODY_STYLES[variant], { fontFamily, color: colors[color ?? 'text'], textAlign: align }, style]}
      {...props}
    />
  )
}
