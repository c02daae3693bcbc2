import { useTranslation } from 'react-i18next'

import { openPaymentPage, useGuestMoneyFormat } from '@/hooks/useCheckout'
import { useIsOnline } from '@/hooks/useConnection'
import { useCoupleNames, useGuestNavigation, useGuestSite } from '@/hooks/useGuestSite'
import type { GiverPayment } from '@/lib/api/checkout'
import { formatDate, getRegionalLocale } from '@/lib/format'

import GuestAlert from '../ui/GuestAlert'
import GuestButton from '../ui/GuestButton'
import GuestNotice from '../ui/GuestNotice'
import GuestText from '../ui/GuestText'
import GiftSummary from './GiftSummary'
import PaymentDetail from './PaymentDetail'
import TransferNotice from './TransferNotice'

const STATE_ICONS = {
  waiting: 'time-outline',
  expired: 'hourglass-outline',
  paid: 'heart',
  failed: 'alert',
  refunded: 'arrow-undo-outline',
} as const

export default function PaymentNotice({ payment, onRetry }: { payment: GiverPayment; onRetry(): void }) {
  const { t } = useTranslation()
  const site = useGuestSite()
  const coupleNames = useCoupleNames()
  const formatMoney = useGuestMoneyFormat()
  const isOnline = useIsOnline()
  const { returnHome } = useGuestNavigation()
  const { checkout_state: state, transfer_instructions: instructions } = payment
  const canRetry = state === 'failed' || state === 'expired'
  const locale = getRegionalLocale(site.locale, site.country_code)
  const deadline = t('guest.payment.deadline', {
    time: formatDate(payment.expires_at, 'time', locale, site.time_zone),
    city: site.city,
  })

  const waitingActions = (
    <>
      {(payment.has_checkout_page || Boolean(instructions?.pix_code)) && (
        <GuestButton
          variant={instructions ? 'secondary' : 'primary'}
          label={t(payment.has_checkout_page ? 'guest.payment.openPage' : 'guest.payment.pix.showQr')}
          needsConnection
          onPress={() => openPaymentPage(payment)}
        />
      )}
      <GuestAlert
        tone="info"
        message={instructions ? `${deadline} ${t('guest.payment.confirmationNotice')}` : deadline}
      />
      {!isOnline && <GuestAlert message={t('guest.payment.offline')} />}
    </>
  )
  if (instructions) {
    return (
      <TransferNotice payment={payment} instructions={instructions}>
        {waitingActions}
      </TransferNotice>
    )
  }

  return (
    <GuestNotice
      icon={STATE_ICONS[state]}
      title={t(`guest.payment.${state}.title`, { giver: payment.giver_name })}
      message={t(`guest.payment.${state}.body`, { couple: coupleNames })}
    >
      <GiftSummary itemId={payment.gift_item_id} title={payment.gift_title}>
        {payment.shares_bought > 1 && (
          <GuestText variant="caption" color="muted">
            {t('guest.checkout.shareCount', { count: payment.shares_bought })}
          </GuestText>
        )}
      </GiftSummary>
      <PaymentDetail label={t('guest.payment.amount')} value={formatMoney(payment.amount_cents)} />
      {payment.paid_at && (
        <PaymentDetail
          label={t('guest.payment.paidAt')}
          value={formatDate(payment.paid_at, 'long', locale, site.time_zone)}
        />
      )}
      <PaymentDetail label={t('guest.payment.reference')} value={payment.reference} />
      {state === 'paid' && payment.giver_email !== '' && (
        <GuestText variant="caption" color="muted" align="center">
          {t('guest.payment.receiptSent', { email: payment.giver_email })}
        </GuestText>
      )}
      {canRetry && <GuestButton label={t('guest.payment.retry')} onPress={onRetry} />}
      {state === 'waiting' ? (
        waitingActions
      ) : (
        <GuestButton
          variant={canRetry ? 'plain' : 'primary'}
          label={t('guest.site.backToSite')}
          onPress={() => returnHome()}
        />
      )}
    </GuestNotice>
  )
}
