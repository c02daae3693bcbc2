import { Text, type TextProps } from 'react-native'

import { type ColorName, colors, textStyles } from '@/theme'

// Large styles grow less under the system's font size, so that a long word still fits a 320-point line.
const MAX_FONT_SCALES: Partial<Record<keyof typeof textStyles, number>> = {
  wordmark: 1.1,
  title: 1.25,
  figure: 1.4,
  heading: 1.6,
}

interface TypographyProps extends TextProps {
  variant?: keyof typeof textStyles
  color?: ColorName
  align?: 'center' | 'right'
}

export default function Typography({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...props
}: TypographyProps) {
  return (
    <Text
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[textStyles[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  )
}
