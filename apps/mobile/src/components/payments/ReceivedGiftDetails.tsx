import { useTranslation } from 'react-i18next'

import GiftBanner from '@/components/gifts/GiftBanner'
import ActionButton from '@/components/ui/ActionButton'
import Card from '@/components/ui/Card'
import ListGroup from '@/components/ui/ListGroup'
import ListItem from '@/components/ui/ListItem'
import Notice from '@/components/ui/Notice'
import SwitchRow from '@/components/ui/SwitchRow'
import { useIsOnline } from '@/hooks/useConnection'
import { useFormatters } from '@/hooks/useFormatters'
import { useGiftItem } from '@/hooks/useGiftItems'
import { useBalance } from '@/hooks/usePayouts'
import { useRefundGift, useThankedMark, useThankYouShare } from '@/hooks/useReceivedGifts'
import type { ReceivedGift } from '@/lib/api/payments'
import { showToast } from '@/lib/feedback'
import { formatFeeRate } from '@/lib/fees'
import { getPaymentMethodKey } from '@/lib/paymentMethods'

import DetailRow from './DetailRow'
import GiverNote from './GiverNote'

export default function ReceivedGiftDetails({ gift }: { gift: ReceivedGift }) {
  const { t } = useTranslation()
  const { formatDate, formatMoney, locale } = useFormatters()
  const isOnline = useIsOnline()
  const markThanked = useThankedMark()
  const shareThankYou = useThankYouShare()
  const refund = useRefundGift()
  const balance = useBalance().data
  const item = useGiftItem(gift.gift_item_id).data
  const values = { giver: gift.giver_name, amount: formatMoney(gift.amount_cents), net: formatMoney(gift.net_cents) }
  const exceedsBalance = balance !== undefined && balance.balance_cents < gift.net_cents

  return (
    <>
      {gift.refund_status && (
        <Notice
          tone={gift.refund_status === 'pending' ? 'warning' : 'neutral'}
          title={t(`payouts.refund.statuses.${gift.refund_status}`)}
          message={t(`payouts.refund.notices.${gift.refund_status}`, values)}
        />
      )}
      <GiftBanner picture={item?.picture} photo={item?.photo} />
      <GiverNote note={gift.note} />
      <Card>
        <DetailRow label={t('guest.payment.amount')} value={values.amount} />
        <DetailRow
          label={t('payouts.received.fee', { rate: formatFeeRate(gift.fee_rate_basis_points, locale) })}
          value={gift.refund_status ? t('payouts.refund.feeCancelled') : formatMoney(0 - gift.fee_cents)}
        />
        {gift.refund_status && <DetailRow label={t('payouts.refund.label')} value={formatMoney(-gift.amount_cents)} />}
        <DetailRow isTotal label={t('payouts.received.net')} value={gift.refund_status ? formatMoney(0) : values.net} />
      </Card>
      <Card>
        <DetailRow label={t('guest.payment.paidAt')} value={formatDate(gift.paid_at, 'long')} />
        <DetailRow
          label={t('guest.checkout.paymentMethod')}
          value={t(getPaymentMethodKey(gift.payment_method, gift.currency_code))}
        />
        <DetailRow label={t('guest.payment.reference')} value={gift.reference} />
      </Card>
      {!gift.refund_status && (
        <>
          <ListGroup>
            <ListItem
              icon="heart-outline"
              title={t('payouts.received.shareThanks')}
              subtitle={t('payouts.received.shareThanksHint')}
              onPress={() => shareThankYou(gift)}
            />
            <SwitchRow
              icon="checkmark-done-outline"
              title={t('payouts.received.thanked')}
              value={gift.is_thanked}
              isDisabled={!isOnline}
              onChange={(isThanked) => markThanked(gift, isThanked)}
            />
          </ListGroup>
          <ActionButton
            variant="danger"
            icon="arrow-undo-outline"
            label={t('payouts.refund.action')}
            isDisabled={balance === undefined}
            confirmation={{
              title: t('payouts.refund.confirmTitle', values),
              message: t(`payouts.refund.${exceedsBalance ? 'confirmNegativeMessage' : 'confirmMessage'}`, values),
              confirmLabel: t('payouts.refund.confirmLabel'),
            }}
            onAction={() => refund.mutateAsync(gift.id).then(() => showToast(t('payouts.refund.requested')))}
          />
        </>
      )}
    </>
  )
}
