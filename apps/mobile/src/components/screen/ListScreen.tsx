import { FlashList, type FlashListProps } from '@shopify/flash-list'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import Column from '@/components/ui/Column'
import { type ScreenQuery, usePullToRefresh } from '@/hooks/useScreenQuery'
import { spacing } from '@/theme'

import ListCell from './ListCell'
import QueryContent from './QueryContent'
import ScreenFrame, { type ScreenFrameProps } from './ScreenFrame'
import ScreenIntro from './ScreenIntro'

interface ListScreenProps<Item> extends ScreenFrameProps {
  query: ScreenQuery<unknown>
  /** The FlashList's own props: `data`, `renderItem`, `keyExtractor`, `numColumns` and so on. */
  list: FlashListProps<Item>
  header?: ReactNode
  skeleton?: ReactNode
  emptyState: ReactNode
}

/** A screen whose content is a virtualized list. */
export default function ListScreen<Item>({
  query,
  list,
  header,
  skeleton,
  emptyState,
  ...frame
}: ListScreenProps<Item>) {
  return (
    <ScreenFrame {...frame}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        CellRendererComponent={ListCell}
        ListHeaderComponent={
          <Column style={styles.header}>
            <ScreenIntro {...frame} query={query} />
            {header}
          </Column>
        }
        ListEmptyComponent={
          <QueryContent query={query} skeleton={skeleton}>
            {() => emptyState}
          </QueryContent>
        }
        {...usePullToRefresh(query)}
        {...list}
      />
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screenPadding, paddingBottom: spacing.section },
  header: { paddingBottom: spacing.gap },
})
