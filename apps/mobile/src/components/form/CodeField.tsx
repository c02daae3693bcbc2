import type { FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import ActionButton from '@/components/ui/ActionButton'
import { showToast } from '@/lib/feedback'
import { EMAIL_CODE_LENGTH } from '@/lib/validation'
import { fonts } from '@/theme'

import TextField from './TextField'
import type { FieldProps } from './types'

interface CodeFieldProps<Values extends FieldValues> extends Pick<FieldProps<Values>, 'control' | 'name'> {
  /** Runs when the last digit is typed, pasted or filled in. */
  onComplete(): void
  onResend(): Promise<unknown>
}

/** A six-digit e-mail code, with the button that asks for a new one. */
export default function CodeField<Values extends FieldValues>({
  onComplete,
  onResend,
  ...field
}: CodeFieldProps<Values>) {
  const { t } = useTranslation()
  return (
    <>
      <TextField
        {...field}
        label={t('auth.code.label')}
        hint={t('auth.code.hint')}
        autoFocus
        keyboardType="number-pad"
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        maxFontSizeMultiplier={1.2}
        transform={(text) => text.replace(/\D/g, '').slice(0, EMAIL_CODE_LENGTH)}
        onValueChange={(code) => code.length === EMAIL_CODE_LENGTH && onComplete()}
        onSubmitEditing={onComplete}
        style={styles.code}
      />
      <ActionButton
        variant="text"
        label={t('auth.code.resend')}
        onAction={() => onResend().then(() => showToast(t('auth.code.resent')))}
      />
    </>
  )
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.bold, fontSize: 30, letterSpacing: 10, textAlign: 'center' },
})
