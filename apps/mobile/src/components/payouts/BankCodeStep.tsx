import { useTranslation } from 'react-i18next'

import CodeField from '@/components/form/CodeField'
import FormScreen from '@/components/screen/FormScreen'
import Button from '@/components/ui/Button'
import ListGroup from '@/components/ui/ListGroup'
import ListItem from '@/components/ui/ListItem'
import { useAndroidBack } from '@/hooks/useAndroidBack'
import { useBankCodeForm, useBankCodeRequest } from '@/hooks/useBankAccount'
import { useUser } from '@/hooks/useUser'
import type { BankDetails } from '@/lib/api/payouts'
import { showToast } from '@/lib/feedback'
import { goBack } from '@/lib/navigation'

export default function BankCodeStep({ details, onEdit }: { details: BankDetails; onEdit(): void }) {
  const { t } = useTranslation()
  const { email } = useUser()
  const codeRequest = useBankCodeRequest()
  const form = useBankCodeForm(details, () => {
    showToast(t('payouts.bank.saved'))
    goBack()
  })
  useAndroidBack(true, onEdit)

  return (
    <FormScreen
      title={t('auth.code.title')}
      subtitle={t('auth.code.subtitle', { email })}
      form={form}
      submitLabel={t('payouts.bank.save')}
    >
      <ListGroup>
        <ListItem
          icon="business-outline"
          title={[details.bank, details.branch, details.account].filter(Boolean).join(' · ')}
          subtitle={`${details.holder} · ${details.tax_id}`}
        />
      </ListGroup>
      <CodeField
        control={form.control}
        name="code"
        onComplete={form.submit}
        onResend={() => codeRequest.mutateAsync(details)}
      />
      <Button variant="muted" label={t('payouts.bank.edit')} onPress={onEdit} />
    </FormScreen>
  )
}
