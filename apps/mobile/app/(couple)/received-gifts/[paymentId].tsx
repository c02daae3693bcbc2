import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import ReceivedGiftDetails from '@/components/payments/ReceivedGiftDetails'
import LoadedScreen from '@/components/screen/LoadedScreen'
import Screen from '@/components/screen/Screen'
import Skeleton from '@/components/screen/Skeleton'
import { useReceivedGift } from '@/hooks/useReceivedGifts'

export default function ReceivedGiftRoute() {
  const { t } = useTranslation()
  const { paymentId } = useLocalSearchParams<{ paymentId: string }>()
  return (
    <LoadedScreen
      title={t('guest.payment.gift')}
      query={useReceivedGift(paymentId)}
      skeleton={<Skeleton height={300} />}
    >
      {(gift) => (
        <Screen
          title={gift.giver_name}
          subtitle={t('payouts.received.giftTitle', { title: gift.gift_title, count: gift.shares_bought })}
        >
          <ReceivedGiftDetails gift={gift} />
        </Screen>
      )}
    </LoadedScreen>
  )
}
