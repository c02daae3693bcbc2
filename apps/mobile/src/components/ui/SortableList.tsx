import { type ReactNode, use } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Sortable from 'react-native-sortables'

import { ScrollViewContext } from '@/components/screen/ScrollViewContext'
import { useIsOnline } from '@/hooks/useConnection'
import { cardSurface, sizes, spacing } from '@/theme'

import Icon from './Icon'

interface SortableListProps<Item extends { id: string }> {
  items: Item[]
  getLabel(item: Item): string
  renderItem(item: Item): ReactNode
  onReorder(items: Item[]): void
}

/** Cards inside a Screen that are dragged by their handle, or moved with a screen reader's actions. */
export default function SortableList<Item extends { id: string }>({
  items,
  getLabel,
  renderItem,
  onReorder,
}: SortableListProps<Item>) {
  const { t } = useTranslation()
  const canSort = useIsOnline() && items.length > 1

  function moveItem(item: Item, offset: number): void {
    const otherItems = items.filter(({ id }) => id !== item.id)
    const index = Math.max(items.findIndex(({ id }) => id === item.id) + offset, 0)
    onReorder([...otherItems.slice(0, index), item, ...otherItems.slice(index)])
  }

  return (
    <Sortable.Grid
      data={items}
      columns={1}
      rowGap={spacing.small}
      customHandle
      sortEnabled={canSort}
      dragActivationDelay={0}
      activeItemScale={1.02}
      overDrag="vertical"
      scrollableRef={use(ScrollViewContext)}
      onDragEnd={({ data, fromIndex, toIndex }) => fromIndex !== toIndex && onReorder(data)}
      renderItem={({ item }) => (
        <View style={styles.card}>
          <View style={styles.content}>{renderItem(item)}</View>
          {canSort && (
            <Sortable.Handle>
              <View
                accessible
                aria-label={t('common.reorder', { name: getLabel(item) })}
                accessibilityActions={[
                  { name: 'moveUp', label: t('common.moveUp') },
                  { name: 'moveDown', label: t('common.moveDown') },
                ]}
                onAccessibilityAction={({ nativeEvent }) =>
                  moveItem(item, nativeEvent.actionName === 'moveUp' ? -1 : 1)
                }
                style={styles.handle}
              >
                <Icon name="reorder-two-outline" size={24} color="textSecondary" />
              </View>
            </Sortable.Handle>
          )}
        </View>
      )}
    />
  )
}

const styles = StyleSheet.create({
  card: { ...cardSurface, flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1 },
  handle: { width: sizes.control, height: sizes.control, justifyContent: 'center', paddingLeft: spacing.gap },
})
