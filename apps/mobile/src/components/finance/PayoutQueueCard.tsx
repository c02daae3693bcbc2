import { useTranslation } from 'react-i18next'

import ActionButton from '@/components/ui/ActionButton'
import Badge from '@/components/ui/Badge'
import Button from '@/components/ui/Button'
import Notice from '@/components/ui/Notice'
import { useMarkPayoutSent } from '@/hooks/useFinance'
import { useFormatters } from '@/hooks/useFormatters'
import type { FinancePayout } from '@/lib/api/finance'
import { formatBankNumber, getBankFormats } from '@/lib/bankFormats'
import { showToast } from '@/lib/feedback'

import CopyRow from './CopyRow'
import QueueCard from './QueueCard'

export default function PayoutQueueCard({ payout, onFail }: { payout: FinancePayout; onFail(): void }) {
  const { t } = useTranslation()
  const { formatDate, formatMoney } = useFormatters()
  const markSent = useMarkPayoutSent()
  const formats = getBankFormats(payout.country_code)
  const amount = formatMoney(payout.amount_cents, payout.currency_code)
  const isRequested = payout.status === 'requested'
  const accountType = formats.hasAccountType ? ` · ${t(`payouts.bank.accountTypes.${payout.account_type}`)}` : ''

  return (
    <QueueCard
      amountText={amount}
      caption={`${payout.couple_names} · ${formatDate(payout.finished_at ?? payout.created_at, 'dateTime')}`}
      badge={
        <Badge label={t(`payouts.history.statuses.${payout.status}`)} tone={isRequested ? 'warning' : 'success'} />
      }
    >
      {isRequested && payout.balance_cents < 0 && (
        <Notice
          tone="danger"
          message={t('finance.payouts.negativeBalance', {
            amount: formatMoney(payout.balance_cents, payout.currency_code),
          })}
        />
      )}
      <CopyRow label={t('payouts.bank.holder')} value={payout.holder} />
      <CopyRow
        label={t(`payouts.bank.taxIds.${formats.taxIdName}`)}
        value={formatBankNumber(payout.tax_id, formats.taxId)}
      />
      <CopyRow label={t('payouts.bank.bank')} value={payout.bank} />
      <CopyRow label={t('payouts.bank.branch')} value={payout.branch} />
      <CopyRow
        label={t(`payouts.bank.accounts.${formats.accountName}`) + accountType}
        value={formatBankNumber(payout.account, formats.account)}
      />
      {isRequested && (
        <ActionButton
          key={payout.id}
          label={t('finance.payouts.markSent')}
          confirmation={{
            title: t('finance.payouts.sentTitle', { amount }),
            message: t('finance.payouts.sentMessage', { couple: payout.couple_names }),
            confirmLabel: t('finance.payouts.markSent'),
            isDestructive: false,
          }}
          onAction={() => markSent.mutateAsync(payout.id).then(() => showToast(t('finance.payouts.sent')))}
        />
      )}
      <Button variant="danger" isCompact label={t('finance.payouts.markFailed')} needsConnection onPress={onFail} />
    </QueueCard>
  )
}
