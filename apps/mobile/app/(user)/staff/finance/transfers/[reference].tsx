import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import TransferConfirmation from '@/components/finance/TransferConfirmation'
import LoadedScreen from '@/components/screen/LoadedScreen'
import Skeleton from '@/components/screen/Skeleton'
import { useTransfer } from '@/hooks/useFinance'

export default function TransferConfirmationRoute() {
  const { t } = useTranslation()
  const { reference } = useLocalSearchParams<{ reference: string }>()
  return (
    <LoadedScreen
      title={t('finance.transfers.confirmTitle')}
      query={useTransfer(reference)}
      skeleton={<Skeleton height={240} />}
    >
      {(transfer) => <TransferConfirmation transfer={transfer} />}
    </LoadedScreen>
  )
}
