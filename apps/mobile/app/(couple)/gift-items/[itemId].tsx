import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import GiftItemEditor from '@/components/gifts/GiftItemEditor'
import LoadedScreen from '@/components/screen/LoadedScreen'
import { useGiftItem } from '@/hooks/useGiftItems'

export default function GiftItemRoute() {
  const { t } = useTranslation()
  const { itemId } = useLocalSearchParams<{ itemId: string }>()
  return (
    <LoadedScreen title={t('gifts.editor.edit')} query={useGiftItem(itemId)}>
      {(item) => <GiftItemEditor item={item} />}
    </LoadedScreen>
  )
}
