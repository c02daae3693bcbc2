import { type ReactNode, useState } from 'react'
import { type FieldValues, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { KeyboardController } from 'react-native-keyboard-controller'
import MaskInput, { type MaskInputProps } from 'react-native-mask-input'

import { colors } from '@/theme'

import FieldFrame from './FieldFrame'
import { fieldStyles } from './fieldStyles'
import type { FieldProps } from './types'

export interface TextFieldProps<Values extends FieldValues>
  extends FieldProps<Values>, Omit<MaskInputProps, 'value' | 'onChangeText'> {
  leading?: ReactNode
  trailing?: ReactNode
  /** Rewrites the text as it is typed. */
  transform?(text: string): string
  onValueChange?(text: string): void
  /** An error found outside validation, such as by a live check. */
  errorCode?: string
  /** Set when only pickers follow this field. The return key then closes the keyboard. */
  isLast?: boolean
}

/** The return key moves to the next field, unless `onSubmitEditing` is given. With `mask`, the value is masked. */
export default function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isOptional,
  leading,
  trailing,
  transform,
  onValueChange,
  errorCode: externalErrorCode,
  isLast,
  style,
  ...inputProps
}: TextFieldProps<Values>) {
  const { t } = useTranslation()
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name })
  const [isFocused, setIsFocused] = useState(false)
  const errorCode = fieldState.error?.message ?? externalErrorCode
  const movesFocus = !isLast && !inputProps.multiline && !inputProps.onSubmitEditing

  function handleChangeText(text: string): void {
    const newValue = transform?.(text) ?? text
    onChange(newValue)
    onValueChange?.(newValue)
  }

  return (
    <FieldFrame label={label} hint={hint} isOptional={isOptional} errorCode={errorCode}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          Boolean(errorCode) && fieldStyles.invalid,
          inputProps.editable === false && fieldStyles.disabled,
        ]}
      >
        {leading}
        <MaskInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false)
            onBlur()
          }}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={2}
          {...(isLast && { returnKeyType: 'done' })}
          {...(movesFocus && {
            returnKeyType: 'next',
            // Number pads on iOS get a toolbar in place of the return key. Its default label is English.
            inputAccessoryViewButtonLabel: t('common.continue'),
            submitBehavior: 'submit',
            onSubmitEditing: () => KeyboardController.setFocusTo('next'),
          })}
          style={[fieldStyles.input, inputProps.multiline && fieldStyles.multiline, style]}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  )
}
