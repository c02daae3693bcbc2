import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import LegalLinks from '@/components/account/LegalLinks'
import EmailField from '@/components/form/EmailField'
import FormScreen from '@/components/screen/FormScreen'
import Button from '@/components/ui/Button'
import { useCodeRequestForm } from '@/hooks/useSignIn'

export default function SignInRoute() {
  const { t } = useTranslation()
  const form = useCodeRequestForm((email) => router.push({ pathname: '/verify-code', params: { email } }))

  return (
    <FormScreen
      title={t('auth.email.title')}
      subtitle={t('auth.email.subtitle')}
      form={form}
      submitLabel={t('auth.email.submit')}
      confirmsDiscard={false}
    >
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.email.label')}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
      <Button
        variant="text"
        icon="key-outline"
        label={t('auth.email.usePassword')}
        onPress={() => router.push({ pathname: '/password-sign-in', params: { email: form.getValues('email') } })}
      />
      <LegalLinks />
    </FormScreen>
  )
}
