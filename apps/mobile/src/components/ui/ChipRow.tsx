import { createContext, type PropsWithChildren, useCallback, useRef } from 'react'
import { type LayoutRectangle, ScrollView, StyleSheet, useWindowDimensions } from 'react-native'

import { spacing } from '@/theme'

/** Scrolls the enclosing ChipRow to the direct child that has `chipLayout`. */
export const ChipRowContext = createContext<((chipLayout: LayoutRectangle) => void) | null>(null)

/** Scrolls its chips from one edge of the screen to the other, and keeps a selected FilterChip in view. */
export default function ChipRow({ children }: PropsWithChildren) {
  const rowWidth = useWindowDimensions().width
  const scrollView = useRef<ScrollView>(null)
  const scrollOffset = useRef(0)

  const scrollToChip = useCallback(
    ({ x, width }: LayoutRectangle) => {
      const isInView = x >= scrollOffset.current && x + width <= scrollOffset.current + rowWidth
      if (!isInView) scrollView.current?.scrollTo({ x: Math.max(0, x - (rowWidth - width) / 2) })
    },
    [rowWidth],
  )

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (scrollOffset.current = nativeEvent.contentOffset.x)}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      <ChipRowContext value={scrollToChip}>{children}</ChipRowContext>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screenPadding },
  content: { gap: spacing.small, paddingHorizontal: spacing.screenPadding },
})
