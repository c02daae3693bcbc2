import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import PasswordField from '@/components/form/PasswordField'
import FormScreen from '@/components/screen/FormScreen'
import Button from '@/components/ui/Button'
import Notice from '@/components/ui/Notice'
import { usePasswordForm } from '@/hooks/useAccount'
import { useUser } from '@/hooks/useUser'
import { showToast } from '@/lib/feedback'
import { goBack } from '@/lib/navigation'

export default function PasswordRoute() {
  const { t } = useTranslation()
  const { isReset } = useLocalSearchParams<{ isReset?: string }>()
  const [needsCurrentPassword] = useState(useUser().has_password && !isReset)
  const form = usePasswordForm(needsCurrentPassword, () => {
    showToast(t('account.password.saved'))
    goBack()
  })

  function openReset(): void {
    router.replace('/profile/reset-password')
  }

  return (
    <FormScreen
      title={t(needsCurrentPassword ? 'account.password.change' : 'account.password.set')}
      subtitle={t('account.password.subtitle')}
      form={form}
      confirmsDiscard={false}
    >
      {needsCurrentPassword && (
        <PasswordField control={form.control} name="current_password" label={t('account.password.current')} />
      )}
      <PasswordField
        control={form.control}
        name="new_password"
        label={t('account.password.new')}
        hint={t('account.password.hint')}
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      {/* A reset expires after 15 minutes; the server then asks for the current password. */}
      {isReset && form.formState.errors.current_password && (
        <Notice tone="danger" message={t('account.reset.expired')} />
      )}
      {(needsCurrentPassword || form.formState.errors.current_password) && (
        <Button variant="text" label={t('account.password.forgot')} onPress={openReset} />
      )}
    </FormScreen>
  )
}
