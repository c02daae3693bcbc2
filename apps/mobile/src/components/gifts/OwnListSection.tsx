import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import ListGroup from '@/components/ui/ListGroup'
import ListItem from '@/components/ui/ListItem'
import { useActiveGiftItems, useArchivedGiftItems } from '@/hooks/useGiftItems'

import EmptyGiftList from './EmptyGiftList'
import GiftGridScreen, { type GiftSectionProps } from './GiftGridScreen'
import GiftItemTile from './GiftItemTile'

export default function OwnListSection(props: GiftSectionProps) {
  const { t } = useTranslation()
  const itemsQuery = useActiveGiftItems()
  const archivedCount = useArchivedGiftItems().data?.length ?? 0

  const archiveLink = (
    <ListGroup>
      <ListItem
        icon="archive-outline"
        title={t('gifts.archive.title')}
        subtitle={t('gifts.itemCount', { count: archivedCount })}
        onPress={() => router.push('/gift-items/archived')}
      />
    </ListGroup>
  )

  return (
    <GiftGridScreen
      {...props}
      query={itemsQuery}
      items={itemsQuery.data}
      renderTile={(item) => <GiftItemTile item={item} />}
      emptyState={<EmptyGiftList />}
      list={{ ListFooterComponent: archivedCount > 0 ? archiveLink : null }}
    />
  )
}
