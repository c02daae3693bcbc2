import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import Button from '@/components/ui/Button'
import { useBankAccount } from '@/hooks/useBankAccount'
import { useFormatters } from '@/hooks/useFormatters'
import { useRequestPayout } from '@/hooks/usePayouts'
import type { Balance } from '@/lib/api/payouts'
import { confirmAction, showErrorToast, showToast } from '@/lib/feedback'

/** The next step towards a payout: add the account, or request the balance. */
export default function PayoutButton({ balance, onRequested }: { balance: Balance; onRequested(): void }) {
  const { t } = useTranslation()
  const { formatMoney } = useFormatters()
  const bankAccount = useBankAccount()
  const payoutRequest = useRequestPayout()
  const amount = formatMoney(balance.balance_cents)

  async function confirmPayout(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('payouts.request.confirmTitle', { amount }),
      message: t('payouts.request.confirmMessage', {
        account: bankAccount ? `${bankAccount.bank} ${bankAccount.account}` : t('payouts.request.savedAccount'),
      }),
      confirmLabel: t('payouts.balance.withdraw'),
      isDestructive: false,
    })
    if (!isConfirmed) return
    await payoutRequest.mutateAsync().then((payout) => {
      showToast(t('payouts.request.done', { amount: formatMoney(payout.amount_cents) }))
      onRequested()
    }, showErrorToast)
  }

  if (!balance.has_bank_account) {
    return <Button label={t('payouts.bank.add')} needsConnection onPress={() => router.push('/payouts/bank-account')} />
  }
  return (
    <Button
      label={balance.balance_cents > 0 ? t('payouts.request.action', { amount }) : t('payouts.balance.withdraw')}
      isDisabled={balance.payout_blocker !== null}
      isLoading={payoutRequest.isPending}
      needsConnection
      onPress={confirmPayout}
    />
  )
}
