import { useTranslation } from 'react-i18next'

import TextField from '@/components/form/TextField'
import FormScreen from '@/components/screen/FormScreen'
import { useDomainForm } from '@/hooks/useDomain'
import { goBack } from '@/lib/navigation'

export default function CustomDomainRoute() {
  const { t } = useTranslation()
  const form = useDomainForm(goBack)

  return (
    <FormScreen
      title={t('address.domain.title')}
      subtitle={t('address.domain.subtitle')}
      form={form}
      submitLabel={t('common.continue')}
    >
      <TextField
        control={form.control}
        name="domain"
        label={t('address.domain.label')}
        hint={t('address.domain.hint')}
        autoFocus
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  )
}
