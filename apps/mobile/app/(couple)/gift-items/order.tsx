import { useTranslation } from 'react-i18next'

import GiftThumbnail from '@/components/gifts/GiftThumbnail'
import Screen from '@/components/screen/Screen'
import ListItem from '@/components/ui/ListItem'
import SortableList from '@/components/ui/SortableList'
import { useActiveGiftItems, useReorderGiftItems } from '@/hooks/useGiftItems'
import { useGiftLabels } from '@/hooks/useGiftLabels'

export default function GiftOrderRoute() {
  const { t } = useTranslation()
  const { describePrice } = useGiftLabels()
  const saveOrder = useReorderGiftItems()

  return (
    <Screen title={t('gifts.order.title')} subtitle={t('gifts.order.subtitle')} query={useActiveGiftItems()}>
      {(items) => (
        <SortableList
          items={items}
          getLabel={(item) => item.title}
          renderItem={(item) => (
            <ListItem
              title={item.title}
              subtitle={describePrice(item)}
              leading={<GiftThumbnail picture={item.picture} photo={item.photo} />}
            />
          )}
          onReorder={saveOrder}
        />
      )}
    </Screen>
  )
}
