import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import Button from '@/components/ui/Button'
import Notice from '@/components/ui/Notice'
import OptionList from '@/components/ui/OptionList'
import Sheet from '@/components/ui/Sheet'
import Typography from '@/components/ui/Typography'
import { useMarkPayoutFailed } from '@/hooks/useFinance'
import { useFormatters } from '@/hooks/useFormatters'
import { translateError } from '@/i18n/errors'
import type { FinancePayout, PayoutFailureReason } from '@/lib/api/finance'
import { showToast } from '@/lib/feedback'

const FAILURE_REASONS: PayoutFailureReason[] = ['account_invalid', 'holder_mismatch', 'other']

export default function PayoutFailureSheet({ payout, onClose }: { payout: FinancePayout; onClose(): void }) {
  const { t } = useTranslation()
  const { formatMoney } = useFormatters()
  const [failureReason, setFailureReason] = useState<PayoutFailureReason | null>(null)
  const markFailed = useMarkPayoutFailed(payout.id)
  const amount = formatMoney(payout.amount_cents, payout.currency_code)

  function handleSuccess(): void {
    onClose()
    showToast(t('finance.payouts.failed'))
  }

  return (
    <Sheet title={t('finance.payouts.failureTitle')} isOpen onClose={onClose}>
      <Typography color="textSecondary">
        {t('finance.payouts.failureMessage', { amount, couple: payout.couple_names })}
      </Typography>
      <OptionList<PayoutFailureReason>
        options={FAILURE_REASONS.map((value) => ({ value, label: t(`finance.payouts.failureReasons.${value}`) }))}
        value={failureReason}
        onChange={setFailureReason}
      />
      {markFailed.isError && <Notice tone="danger" message={translateError(markFailed.error)} />}
      <Button
        label={t('finance.payouts.failureConfirm')}
        isDisabled={!failureReason}
        isLoading={markFailed.isPending}
        needsConnection
        onPress={() => failureReason && markFailed.mutate(failureReason, { onSuccess: handleSuccess })}
      />
    </Sheet>
  )
}
