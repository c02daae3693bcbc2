import type { FieldValues } from 'react-hook-form'
import { StyleSheet } from 'react-native'

import { fonts } from '@/theme'

import TextField, { type TextFieldProps } from './TextField'

const CODE_LENGTH = 6

/** A six-digit e-mail code. `onComplete` runs when the last digit is typed, pasted or filled in. */
export default function CodeField<Values extends FieldValues>({
  onComplete,
  ...props
}: TextFieldProps<Values> & { onComplete(): void }) {
  return (
    <TextField
      autoFocus
      keyboardType="number-pad"
      autoComplete="one-time-code"
      textContentType="oneTimeCode"
      maxFontSizeMultiplier={1.2}
      transform={(text) => text.replace(/\D/g, '').slice(0, CODE_LENGTH)}
      onValueChange={(code) => code.length === CODE_LENGTH && onComplete()}
      onSubmitEditing={onComplete}
      style={styles.code}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.bold, fontSize: 30, letterSpacing: 10, textAlign: 'center' },
})
