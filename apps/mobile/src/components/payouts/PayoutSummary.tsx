import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import DetailRow from '@/components/payments/DetailRow'
import Card from '@/components/ui/Card'
import ListGroup from '@/components/ui/ListGroup'
import ListItem from '@/components/ui/ListItem'
import Notice from '@/components/ui/Notice'
import Typography from '@/components/ui/Typography'
import { useBankAccount } from '@/hooks/useBankAccount'
import { useFormatters } from '@/hooks/useFormatters'
import { usePaymentMethods } from '@/hooks/usePaymentMethods'
import type { Balance } from '@/lib/api/payouts'
import { formatFeeRate } from '@/lib/fees'
import { getPaymentMethodKey } from '@/lib/paymentMethods'

import BalancePanel from './BalancePanel'
import PayoutTimingRow from './PayoutTimingRow'

const BLOCKER_TONES = { balance_negative: 'danger', payouts_on_hold: 'warning', balance_too_low: 'neutral' } as const

export default function PayoutSummary({ balance }: { balance: Balance }) {
  const { t } = useTranslation()
  const { formatDate, formatMoney, locale } = useFormatters()
  const bankAccount = useBankAccount()
  const feeRates = (usePaymentMethods().data ?? []).map(
    ({ payment_method, fee_rate_basis_points }) =>
      `${t(getPaymentMethodKey(payment_method, balance.currency_code))} ${formatFeeRate(fee_rate_basis_points, locale)}`,
  )
  const blocker = balance.payout_blocker
  const formatDeduction = (amountCents: number) => formatMoney(0 - amountCents)

  return (
    <>
      <BalancePanel balance={balance} />
      {blocker && blocker !== 'bank_account_required' && (
        <Notice
          tone={BLOCKER_TONES[blocker]}
          message={t(`payouts.blockers.${blocker}`, {
            minimum: formatMoney(balance.min_payout_cents),
            date: balance.hold_until && formatDate(balance.hold_until, 'dateTime'),
          })}
        />
      )}
      <ListGroup>
        <ListItem
          icon="business-outline"
          title={bankAccount ? `${bankAccount.bank} ${bankAccount.account}` : t('payouts.bank.title')}
          subtitle={bankAccount?.holder ?? t(balance.has_bank_account ? 'payouts.bank.saved' : 'payouts.bank.missing')}
          onPress={() => router.push('/payouts/bank-account')}
        />
        <PayoutTimingRow balance={balance} />
      </ListGroup>
      {balance.gross_cents > 0 && (
        <Card>
          <DetailRow label={t('payouts.balance.gross')} value={formatMoney(balance.gross_cents)} />
          <DetailRow label={t('payouts.balance.fees')} value={formatDeduction(balance.fee_cents)} />
          {balance.refund_cents > 0 && (
            <DetailRow label={t('payouts.balance.refunds')} value={formatDeduction(balance.refund_cents)} />
          )}
          <DetailRow label={t('payouts.balance.payouts')} value={formatDeduction(balance.payout_cents)} />
          <DetailRow isTotal label={t('payouts.balance.total')} value={formatMoney(balance.balance_cents)} />
        </Card>
      )}
      {feeRates.length > 0 && (
        <Typography variant="caption" color="textSecondary" align="center">
          {t('payouts.balance.feeRates', { rates: feeRates.join(' · ') })}
        </Typography>
      )}
    </>
  )
}
