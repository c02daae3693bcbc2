import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import CodeField from '@/components/form/CodeField'
import FormScreen from '@/components/screen/FormScreen'
import { sendSignInCode, useCodeSignInForm } from '@/hooks/useSignIn'

export default function VerifyCodeRoute() {
  const { t } = useTranslation()
  const { email } = useLocalSearchParams<{ email: string }>()
  const form = useCodeSignInForm(email)

  return (
    <FormScreen
      title={t('auth.code.title')}
      subtitle={t('auth.code.subtitle', { email })}
      form={form}
      submitLabel={t('auth.signIn')}
      confirmsDiscard={false}
    >
      <CodeField control={form.control} name="code" onComplete={form.submit} onResend={() => sendSignInCode(email)} />
    </FormScreen>
  )
}
