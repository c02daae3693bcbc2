import type { PropsWithChildren } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { spacing } from '@/theme'

/** Scrolls its chips from one edge of the screen to the other. */
export default function ChipRow({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screenPadding },
  content: { gap: spacing.small, paddingHorizontal: spacing.screenPadding },
})
