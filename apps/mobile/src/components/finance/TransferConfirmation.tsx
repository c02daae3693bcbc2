import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import MoneyField from '@/components/form/MoneyField'
import DetailRow from '@/components/payments/DetailRow'
import FormScreen from '@/components/screen/FormScreen'
import Card from '@/components/ui/Card'
import Notice from '@/components/ui/Notice'
import { useTransferConfirmationForm } from '@/hooks/useFinance'
import { useFormatters } from '@/hooks/useFormatters'
import type { FinancePayment } from '@/lib/api/finance'
import { confirmAction, showToast } from '@/lib/feedback'
import { parseMoney } from '@/lib/money'
import { goBack } from '@/lib/navigation'

export default function TransferConfirmation({ transfer }: { transfer: FinancePayment }) {
  const { t } = useTranslation()
  const { formatDate, formatMoney, locale } = useFormatters()
  const form = useTransferConfirmationForm(transfer, (receipt) => {
    showToast(t(receipt.outcome === 'credited' ? 'finance.transfers.credited' : 'finance.transfers.queued'))
    goBack()
  })
  const amountText = useWatch({ control: form.control, name: 'amount_cents' })
  const amountCents = parseMoney(amountText, transfer.currency_code, locale)
  const hasFailed = transfer.status === 'failed'
  const willBeReturned = hasFailed || (amountCents !== null && amountCents !== transfer.amount_cents)
  const returnMessage = t(hasFailed ? 'finance.transfers.failedNotice' : 'finance.transfers.mismatch')
  const submitLabel = t(willBeReturned ? 'finance.transfers.queueReturn' : 'finance.transfers.confirm')

  // A typing error would queue money that never arrived for return.
  async function submit(): Promise<void> {
    const confirmation = { title: submitLabel, message: returnMessage, confirmLabel: t('common.continue') }
    if (!willBeReturned || (await confirmAction(confirmation))) await form.submit()
  }

  return (
    <FormScreen
      title={t('finance.transfers.confirmTitle')}
      subtitle={t('finance.transfers.confirmSubtitle')}
      form={{ ...form, submit }}
      submitLabel={submitLabel}
      confirmsDiscard={false}
    >
      <Card>
        <DetailRow label={t('guest.payment.reference')} value={transfer.reference} />
        <DetailRow label={t('finance.giver')} value={transfer.giver_name} />
        <DetailRow label={t('finance.couple')} value={transfer.couple_names} />
        <DetailRow label={t('finance.transfers.startedAt')} value={formatDate(transfer.created_at, 'dateTime')} />
        <DetailRow
          isTotal
          label={t('finance.transfers.expectedAmount')}
          value={formatMoney(transfer.amount_cents, transfer.currency_code)}
        />
      </Card>
      <MoneyField
        control={form.control}
        name="amount_cents"
        label={t('finance.transfers.amountLabel')}
        currencyCode={transfer.currency_code}
        onSubmitEditing={submit}
      />
      {willBeReturned && <Notice tone="warning" icon="alert-circle-outline" message={returnMessage} />}
    </FormScreen>
  )
}
