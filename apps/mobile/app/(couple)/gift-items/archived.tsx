import { useTranslation } from 'react-i18next'

import GiftGridScreen from '@/components/gifts/GiftGridScreen'
import GiftItemTile from '@/components/gifts/GiftItemTile'
import EmptyState from '@/components/screen/EmptyState'
import { useArchivedGiftItems } from '@/hooks/useGiftItems'
import { goBack } from '@/lib/navigation'

export default function ArchivedGiftsRoute() {
  const { t } = useTranslation()
  const itemsQuery = useArchivedGiftItems()

  return (
    <GiftGridScreen
      frame={{ title: t('gifts.archive.title'), subtitle: t('gifts.archive.subtitle') }}
      query={itemsQuery}
      items={itemsQuery.data}
      renderTile={(item) => <GiftItemTile item={item} />}
      emptyState={
        <EmptyState
          icon="archive-outline"
          title={t('gifts.archive.empty.title')}
          message={t('gifts.archive.empty.message')}
          action={{ label: t('gifts.archive.empty.action'), onPress: goBack }}
        />
      }
    />
  )
}
