import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import EmailField from '@/components/form/EmailField'
import PasswordField from '@/components/form/PasswordField'
import FormScreen from '@/components/screen/FormScreen'
import Button from '@/components/ui/Button'
import { usePasswordSignInForm } from '@/hooks/useSignIn'
import { goBack } from '@/lib/navigation'

export default function PasswordSignInRoute() {
  const { t } = useTranslation()
  const { email = '' } = useLocalSearchParams<{ email?: string }>()
  const form = usePasswordSignInForm(email)

  return (
    <FormScreen title={t('auth.password.title')} form={form} submitLabel={t('auth.signIn')} confirmsDiscard={false}>
      <EmailField control={form.control} name="email" label={t('auth.email.label')} autoComplete="username" />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password.label')}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <Button variant="text" label={t('auth.password.forgot')} onPress={goBack} />
    </FormScreen>
  )
}
