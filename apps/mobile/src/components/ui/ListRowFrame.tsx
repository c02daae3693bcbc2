import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors, radii } from '@/theme'

/** Draws one row's part of a card, so that the rows of a virtualized list look like a ListGroup. */
export default function ListRowFrame({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>) {
  return <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>{children}</View>
}

const styles = StyleSheet.create({
  row: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
})
