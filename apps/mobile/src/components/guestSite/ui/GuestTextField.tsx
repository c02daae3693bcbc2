import { type FieldValues, useController } from 'react-hook-form'
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native'

import type { FieldProps } from '@/components/form/types'
import { useGuestSite, useGuestTheme } from '@/hooks/useGuestSite'
import { colors as appColors, sizes, spacing } from '@/theme'

import GuestErrorAlert from './GuestErrorAlert'
import GuestText, { BODY_STYLES } from './GuestText'

type GuestTextFieldProps<Values extends FieldValues> = Omit<FieldProps<Values>, 'isOptional'> &
  Omit<TextInputProps, 'value' | 'onChangeText'>

export default function GuestTextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  style,
  ...inputProps
}: GuestTextFieldProps<Values>) {
  const { colors, fonts, fieldRadius } = useGuestTheme()
  const isDark = useGuestSite().presentation.theme.is_dark
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name })
  const themeStyle = {
    borderRadius: fieldRadius,
    borderColor: error ? appColors.danger : colors.muted,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fonts.body,
  }

  return (
    <View style={styles.field}>
      <GuestText variant="strong" style={styles.label}>
        {label}
      </GuestText>
      {Boolean(hint) && (
        <GuestText variant="caption" color="muted">
          {hint}
        </GuestText>
      )}
      <TextInput
        ref={ref}
        aria-label={label}
        accessibilityHint={hint}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.muted}
        cursorColor={colors.text}
        maxFontSizeMultiplier={2}
        style={[styles.input, themeStyle, inputProps.multiline && styles.multiline, style]}
        {...inputProps}
      />
      <GuestErrorAlert code={error?.message} />
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  label: { fontSize: 15 },
  input: { minHeight: sizes.control, padding: spacing.gap, borderWidth: 1.5, fontSize: BODY_STYLES.body.fontSize },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
})
