import { useTranslation } from 'react-i18next'

import ActionButton from '@/components/ui/ActionButton'
import Badge from '@/components/ui/Badge'
import { useCompleteReturn } from '@/hooks/useFinance'
import { useFormatters } from '@/hooks/useFormatters'
import type { PaymentReceipt, Refund } from '@/lib/api/finance'
import { showToast } from '@/lib/feedback'
import { getPaymentMethodKey } from '@/lib/paymentMethods'

import CopyRow from './CopyRow'
import QueueCard from './QueueCard'

export default function RefundQueueCard({ entry }: { entry: Refund | PaymentReceipt }) {
  const { t } = useTranslation()
  const { formatDate, formatMoney } = useFormatters()
  const completion = useCompleteReturn()
  const isReceipt = 'outcome' in entry
  // A receipt has its own amount, which can differ from its payment's.
  const { amount_cents, currency_code, payment_method, reference } = isReceipt ? entry : entry.payment
  const amount = formatMoney(amount_cents, currency_code)
  const captionParts = [
    entry.payment?.couple_names,
    t(getPaymentMethodKey(payment_method, currency_code)),
    formatDate(entry.created_at, 'dateTime'),
  ]

  return (
    <QueueCard
      amountText={amount}
      caption={captionParts.filter(Boolean).join(' · ')}
      badge={
        <Badge
          label={t(`finance.refunds.reasons.${isReceipt ? entry.outcome : 'requested'}`)}
          tone={isReceipt ? 'danger' : 'warning'}
        />
      }
    >
      <CopyRow label={t('guest.payment.reference')} value={reference} />
      {isReceipt && <CopyRow label={t('finance.transaction')} value={entry.transaction_id} />}
      <CopyRow label={t('finance.giver')} value={entry.payment?.giver_name ?? ''} />
      <CopyRow label={t('finance.email')} value={entry.payment?.giver_email ?? ''} />
      <ActionButton
        key={entry.id}
        variant="secondary"
        label={t('finance.refunds.complete')}
        confirmation={{
          title: t('finance.refunds.confirmTitle', { amount }),
          message: t('finance.refunds.confirmMessage'),
          confirmLabel: t('finance.refunds.complete'),
          isDestructive: false,
        }}
        onAction={() => completion.mutateAsync(entry).then(() => showToast(t('finance.refunds.completed')))}
      />
    </QueueCard>
  )
}
