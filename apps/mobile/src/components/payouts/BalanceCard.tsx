import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import Button from '@/components/ui/Button'
import { useBalance } from '@/hooks/usePayouts'

import BalancePanel from './BalancePanel'

/** The balance, with the way into Payouts. */
export default function BalanceCard() {
  const { t } = useTranslation()
  const balance = useBalance().data
  const hasEnoughBalance = balance !== undefined && balance.balance_cents >= balance.min_payout_cents
  return (
    <BalancePanel balance={balance}>
      <Button
        variant="gold"
        isCompact
        label={t(hasEnoughBalance ? 'payouts.balance.withdraw' : 'payouts.balance.open')}
        onPress={() => router.push('/payouts')}
      />
    </BalancePanel>
  )
}
