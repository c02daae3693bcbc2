import { type PropsWithChildren, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'

import Button, { type ButtonProps } from '@/components/ui/Button'
import Column from '@/components/ui/Column'
import Notice from '@/components/ui/Notice'
import { type FormController, SLOW_REQUEST_MS } from '@/hooks/useApiForm'
import { useDebouncedValue } from '@/hooks/useDebouncedValue'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { translateErrorCode } from '@/i18n/errors'
import { spacing } from '@/theme'

import ScreenFrame, { type ScreenFrameProps } from './ScreenFrame'
import ScreenIntro from './ScreenIntro'

const RETRYABLE_CODES = ['offline', 'timeout', 'unknown']

interface FormScreenProps extends ScreenFrameProps {
  form: FormController
  submitLabel?: string
  submitVariant?: ButtonProps['variant']
  /** False for a form that holds nothing worth a question, such as sign-in. */
  confirmsDiscard?: boolean
}

/** A form with its submit button above the keyboard, its failure message, and a guard against losing typed text. */
export default function FormScreen({
  form,
  submitLabel,
  submitVariant,
  confirmsDiscard = true,
  footer,
  children,
  ...frame
}: PropsWithChildren<FormScreenProps>) {
  const { t } = useTranslation()
  const [footerHeight, setFooterHeight] = useState(0)
  const isSlow = useDebouncedValue(form.isSaving, form.isSaving ? SLOW_REQUEST_MS : 0) && form.isSaving
  const canRetry = isSlow || RETRYABLE_CODES.includes(form.errorCode ?? '')
  useDiscardGuard(confirmsDiscard && form.hasUnsavedChanges)

  const formFooter = (
    <Column gap="small" onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
      {isSlow && <Notice tone="warning" message={t('common.slowRequest')} />}
      {form.errorCode && <Notice tone="danger" message={translateErrorCode(form.errorCode)} />}
      <Button
        label={canRetry ? t('common.retry') : (submitLabel ?? t('common.save'))}
        variant={submitVariant}
        onPress={form.submit}
        isLoading={form.isSaving && !isSlow}
        needsConnection
      />
      {footer}
    </Column>
  )

  return (
    <ScreenFrame {...frame} footer={formFooter} isContentKeyboardAware>
      <KeyboardAwareScrollView keyboardShouldPersistTaps="handled" bottomOffset={footerHeight + 2 * spacing.section}>
        <View style={styles.content}>
          <ScreenIntro {...frame} />
          {children}
        </View>
      </KeyboardAwareScrollView>
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.screenPadding, paddingHorizontal: spacing.screenPadding, paddingBottom: spacing.section },
})
