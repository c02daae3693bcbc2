import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'

import { usePayment } from '@/hooks/useCheckout'
import { useGuestNavigation, useGuestTheme } from '@/hooks/useGuestSite'
import { useScreenStatus } from '@/hooks/useScreenQuery'
import { translateErrorCode } from '@/i18n/errors'
import { getErrorCode } from '@/lib/requestError'

import GuestButton from '../ui/GuestButton'
import GuestNotice from '../ui/GuestNotice'
import GuestPage from '../ui/GuestPage'
import CheckoutPage from './CheckoutPage'
import PaymentNotice from './PaymentNotice'

export default function PaymentPage({ paymentId, token }: { paymentId: string; token: string }) {
  const { t } = useTranslation()
  const { colors } = useGuestTheme()
  const { returnHome } = useGuestNavigation()
  const paymentQuery = usePayment(paymentId, token)
  const status = useScreenStatus(paymentQuery)
  const [isRetrying, setIsRetrying] = useState(false)
  const payment = paymentQuery.data
  const errorCode = getErrorCode(paymentQuery.error)

  // If the expired payment's money arrives during the retry, the thank-you replaces the form.
  if (payment && isRetrying && payment.checkout_state !== 'paid') {
    return <CheckoutPage itemId={payment.gift_item_id} previousPayment={payment} />
  }
  return (
    <GuestPage>
      {payment && <PaymentNotice payment={payment} onRetry={() => setIsRetrying(true)} />}
      {status === 'loading' && <ActivityIndicator size="large" color={colors.text} aria-label={t('common.loading')} />}
      {status === 'offline' && (
        <GuestNotice
          icon="cloud-offline-outline"
          title={t('guest.payment.pageTitle')}
          message={t('guest.payment.offline')}
        />
      )}
      {status === 'error' && (
        <GuestNotice icon="alert" title={t('common.loadFailed')} message={translateErrorCode(errorCode, t)}>
          {errorCode === 'payment_not_found' ? (
            <GuestButton label={t('guest.site.backToSite')} onPress={() => returnHome()} />
          ) : (
            <GuestButton label={t('guest.payment.retry')} onPress={() => void paymentQuery.refetch()} />
          )}
        </GuestNotice>
      )}
    </GuestPage>
  )
}
