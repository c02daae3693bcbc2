import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import ActionButton from '@/components/ui/ActionButton'
import Button from '@/components/ui/Button'
import { useBankAccount } from '@/hooks/useBankAccount'
import { useFormatters } from '@/hooks/useFormatters'
import { useRequestPayout } from '@/hooks/usePayouts'
import type { Balance } from '@/lib/api/payouts'
import { showToast } from '@/lib/feedback'

/** The next step towards a payout: add the account, or request the balance. */
export default function PayoutButton({ balance, onRequested }: { balance: Balance; onRequested(): void }) {
  const { t } = useTranslation()
  const { formatMoney } = useFormatters()
  const bankAccount = useBankAccount()
  const payoutRequest = useRequestPayout()
  const amount = formatMoney(balance.balance_cents)
  const account = bankAccount ? `${bankAccount.bank} ${bankAccount.account}` : t('payouts.request.savedAccount')

  async function requestPayout(): Promise<void> {
    const payout = await payoutRequest.mutateAsync()
    showToast(t('payouts.request.done', { amount: formatMoney(payout.amount_cents) }))
    onRequested()
  }

  if (!balance.has_bank_account) {
    return <Button label={t('payouts.bank.add')} needsConnection onPress={() => router.push('/payouts/bank-account')} />
  }
  return (
    <ActionButton
      label={balance.balance_cents > 0 ? t('payouts.request.action', { amount }) : t('payouts.balance.withdraw')}
      isDisabled={balance.payout_blocker !== null}
      confirmation={{
        title: t('payouts.request.confirmTitle', { amount }),
        message: t('payouts.request.confirmMessage', { account }),
        confirmLabel: t('payouts.balance.withdraw'),
        isDestructive: false,
      }}
      onAction={requestPayout}
    />
  )
}
