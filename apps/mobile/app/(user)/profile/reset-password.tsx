import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import CodeField from '@/components/form/CodeField'
import EmptyState from '@/components/screen/EmptyState'
import FormScreen from '@/components/screen/FormScreen'
import Screen from '@/components/screen/Screen'
import ActionButton from '@/components/ui/ActionButton'
import { usePasswordReset } from '@/hooks/useAccount'
import { useUser } from '@/hooks/useUser'

export default function ResetPasswordRoute() {
  const { t } = useTranslation()
  const { email } = useUser()
  const { codeRequest, form } = usePasswordReset(() => router.replace('/profile/password?isReset=1'))
  const [isCodeSent, setIsCodeSent] = useState(false)

  if (!isCodeSent) {
    return (
      <Screen title={t('account.reset.title')}>
        <EmptyState
          icon="mail-outline"
          title={t('account.reset.intro')}
          message={t('account.reset.message', { email })}
        >
          <ActionButton
            label={t('auth.email.submit')}
            onAction={() => codeRequest.mutateAsync().then(() => setIsCodeSent(true))}
          />
        </EmptyState>
      </Screen>
    )
  }
  return (
    <FormScreen
      title={t('auth.code.title')}
      subtitle={t('auth.code.subtitle', { email })}
      form={form}
      submitLabel={t('common.continue')}
      confirmsDiscard={false}
    >
      <CodeField control={form.control} name="code" onComplete={form.submit} onResend={codeRequest.mutateAsync} />
    </FormScreen>
  )
}
