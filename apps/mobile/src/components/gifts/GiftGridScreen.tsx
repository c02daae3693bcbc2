import type { FlashListProps } from '@shopify/flash-list'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import ListScreen from '@/components/screen/ListScreen'
import type { ScreenFrameProps } from '@/components/screen/ScreenFrame'
import Column from '@/components/ui/Column'
import Row from '@/components/ui/Row'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import type { ScreenQuery } from '@/hooks/useScreenQuery'
import { spacing } from '@/theme'

import GiftTileSkeleton from './GiftTileSkeleton'

// In points at the default font size. A narrower screen, or larger text, gets one column.
const MIN_TWO_COLUMN_WIDTH = 280

/** What the gift list's sections share: the title bar, and the chips that switch between them. */
export interface GiftSectionProps {
  frame: ScreenFrameProps
  header?: ReactNode
}

interface GiftGridScreenProps<Item> extends GiftSectionProps {
  query: ScreenQuery<unknown>
  items: Item[] | undefined
  renderTile(item: Item): ReactElement
  emptyState: ReactNode
  list?: Pick<FlashListProps<Item>, 'ListFooterComponent' | 'onEndReached'>
}

export default function GiftGridScreen<Item extends { id: string }>({
  frame,
  items,
  renderTile,
  list,
  ...screen
}: GiftGridScreenProps<Item>) {
  const hasTwoColumns = !useIsNarrow(MIN_TWO_COLUMN_WIDTH)

  const skeleton = [0, 1].map((rowIndex) => (
    <Row key={rowIndex}>
      {(hasTwoColumns ? [0, 1] : [0]).map((columnIndex) => (
        <Column key={columnIndex} isFlexible>
          <GiftTileSkeleton />
        </Column>
      ))}
    </Row>
  ))

  return (
    <ListScreen
      {...frame}
      {...screen}
      skeleton={skeleton}
      list={{
        ...list,
        data: items,
        numColumns: hasTwoColumns ? 2 : 1,
        keyExtractor: (item) => item.id,
        renderItem: ({ item, index }) => (
          <View style={[styles.cell, hasTwoColumns && (index % 2 === 0 ? styles.leftCell : styles.rightCell)]}>
            {renderTile(item)}
          </View>
        ),
      }}
    />
  )
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, paddingBottom: spacing.gap },
  leftCell: { paddingRight: spacing.gap / 2 },
  rightCell: { paddingLeft: spacing.gap / 2 },
})
