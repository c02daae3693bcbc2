import { useTranslation } from 'react-i18next'

import TextField from '@/components/form/TextField'
import FormScreen from '@/components/screen/FormScreen'
import { useNameForm } from '@/hooks/useAccount'
import { goBack } from '@/lib/navigation'

export default function NameRoute() {
  const { t } = useTranslation()
  const form = useNameForm(goBack)
  return (
    <FormScreen title={t('account.name.title')} subtitle={t('account.name.subtitle')} form={form}>
      <TextField
        control={form.control}
        name="name"
        label={t('account.name.label')}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  )
}
