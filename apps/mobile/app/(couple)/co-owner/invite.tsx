import { useTranslation } from 'react-i18next'

import EmailField from '@/components/form/EmailField'
import FormScreen from '@/components/screen/FormScreen'
import Notice from '@/components/ui/Notice'
import { useCoOwnerInvitationForm } from '@/hooks/useCoOwners'
import { goBack } from '@/lib/navigation'

export default function InviteCoOwnerRoute() {
  const { t } = useTranslation()
  const form = useCoOwnerInvitationForm(goBack)
  return (
    <FormScreen
      title={t('account.coOwner.invite')}
      subtitle={t('account.coOwner.form.subtitle')}
      form={form}
      submitLabel={t('account.coOwner.form.submit')}
    >
      <EmailField
        control={form.control}
        name="email"
        label={t('account.coOwner.form.email')}
        autoFocus
        autoComplete="off"
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
      <Notice icon="key-outline" message={t('account.coOwner.form.warning')} />
    </FormScreen>
  )
}
