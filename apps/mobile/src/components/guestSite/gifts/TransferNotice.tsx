import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useGuestMoneyFormat } from '@/hooks/useCheckout'
import type { GiverPayment } from '@/lib/api/checkout'

import GuestNotice from '../ui/GuestNotice'
import GuestText from '../ui/GuestText'
import CopyButton from './CopyButton'
import PaymentDetail from './PaymentDetail'

const MAX_AMOUNT_FONT_SCALE = 1.15

interface TransferNoticeProps {
  payment: GiverPayment
  instructions: NonNullable<GiverPayment['transfer_instructions']>
}

/** What to send, and where. A phone cannot scan its own screen, so the Pix QR code stays on the payment page. */
export default function TransferNotice({ payment, instructions, children }: PropsWithChildren<TransferNoticeProps>) {
  const { t } = useTranslation()
  const formatMoney = useGuestMoneyFormat()
  const isPix = instructions.pix_code !== ''
  return (
    <GuestNotice
      icon={isPix ? 'flash-outline' : 'business-outline'}
      title={t(isPix ? 'guest.payment.pix.title' : 'guest.payment.transfer.title')}
      message={t(isPix ? 'guest.payment.pix.copyBody' : 'guest.payment.transfer.body')}
    >
      <GuestText variant="strong" align="center" maxFontSizeMultiplier={MAX_AMOUNT_FONT_SCALE} style={styles.amount}>
        {formatMoney(payment.amount_cents)}
      </GuestText>
      {isPix ? (
        <>
          <CopyButton label={t('guest.payment.pix.copy')} value={instructions.pix_code} />
          <GuestText variant="caption" color="muted" align="center">
            {t('guest.payment.pix.holderNotice', { holder: instructions.holder })}
          </GuestText>
        </>
      ) : (
        <>
          <PaymentDetail label={t('guest.payment.transfer.holder')} value={instructions.holder} />
          <PaymentDetail label={t('guest.payment.transfer.taxId')} value={instructions.tax_id} />
          <PaymentDetail label={t('guest.payment.transfer.bank')} value={instructions.bank} />
          <PaymentDetail label={t('guest.payment.transfer.account')} value={instructions.account} />
          <PaymentDetail label={t('guest.payment.reference')} value={payment.reference} />
          <CopyButton label={t('guest.payment.transfer.copyAccount')} value={instructions.account} />
          <CopyButton variant="secondary" label={t('guest.payment.transfer.copyReference')} value={payment.reference} />
        </>
      )}
      {children}
    </GuestNotice>
  )
}

const styles = StyleSheet.create({
  amount: { fontSize: 34, lineHeight: 42 },
})
