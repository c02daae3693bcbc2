import { StyleSheet, type ViewStyle } from 'react-native'

import { type ColorName, colors, radii, textStyles } from '@/theme'

import ButtonBase, { type CommonButtonProps } from './ButtonBase'

const VARIANT_STYLES = {
  primary: { text: 'textOnPrimary', surface: { backgroundColor: colors.primary } },
  secondary: { text: 'textPrimary', surface: { borderWidth: 1.5, borderColor: colors.gold } },
  gold: { text: 'textPrimary', surface: { backgroundColor: colors.gold } },
  muted: { text: 'textPrimary', surface: { backgroundColor: colors.muted } },
  danger: { text: 'danger', surface: { backgroundColor: colors.dangerTint } },
  text: { text: 'goldText', surface: {} },
} satisfies Record<string, { text: ColorName; surface: ViewStyle }>

export interface ButtonProps extends CommonButtonProps {
  variant?: keyof typeof VARIANT_STYLES
}

export default function Button({ variant = 'primary', style, ...props }: ButtonProps) {
  const { text, surface } = VARIANT_STYLES[variant]
  return (
    <ButtonBase
      {...props}
      contentColor={colors[text]}
      labelStyle={props.isCompact ? textStyles.label : textStyles.bodyStrong}
      style={[styles.button, surface, style]}
    />
  )
}

const styles = StyleSheet.create({ button: { borderRadius: radii.sheet } })
