import type { FieldValues } from 'react-hook-form'

import TextField, { type TextFieldProps } from './TextField'

export default function EmailField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  return (
    <TextField keyboardType="email-address" autoCapitalize="none" autoCorrect={false} autoComplete="email" {...props} />
  )
}
