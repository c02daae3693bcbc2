import { useMutation } from '@tanstack/react-query'
import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import CodeField from '@/components/form/CodeField'
import FormScreen from '@/components/screen/FormScreen'
import Button from '@/components/ui/Button'
import { sendSignInCode, useCodeSignInForm } from '@/hooks/useSignIn'
import { showErrorToast, showToast } from '@/lib/feedback'

export default function VerifyCodeRoute() {
  const { t } = useTranslation()
  const { email } = useLocalSearchParams<{ email: string }>()
  const form = useCodeSignInForm(email)
  const resend = useMutation({
    mutationFn: () => sendSignInCode(email),
    onSuccess: () => showToast(t('auth.code.resent')),
    onError: showErrorToast,
  })

  return (
    <FormScreen
      title={t('auth.code.title')}
      subtitle={t('auth.code.subtitle', { email })}
      form={form}
      submitLabel={t('auth.signIn')}
      confirmsDiscard={false}
    >
      <CodeField
        control={form.control}
        name="code"
        label={t('auth.code.label')}
        hint={t('auth.code.hint')}
        onComplete={form.submit}
      />
      <Button
        variant="text"
        label={t('auth.code.resend')}
        isLoading={resend.isPending}
        needsConnection
        onPress={resend.mutate}
      />
    </FormScreen>
  )
}
