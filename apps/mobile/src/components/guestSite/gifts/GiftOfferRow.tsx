import { StyleSheet, useWindowDimensions, View } from 'react-native'

import type { GiftOffer } from '@/lib/api/checkout'
import { spacing } from '@/theme'

import GiftOfferCard from './GiftOfferCard'

const COLUMN_COUNT = 2
// Above this font scale, half the screen's width no longer fits a word.
const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.4

export function splitIntoRows(items: GiftOffer[]): GiftOffer[][] {
  const rowCount = Math.ceil(items.length / COLUMN_COUNT)
  return Array.from({ length: rowCount }, (_, index) => items.slice(index * COLUMN_COUNT, (index + 1) * COLUMN_COUNT))
}

/** One row of the grid, whose cards are equally tall. */
export default function GiftOfferRow({ items, isCheckoutOpen }: { items: GiftOffer[]; isCheckoutOpen: boolean }) {
  const isSideBySide = useWindowDimensions().fontScale <= MAX_SIDE_BY_SIDE_FONT_SCALE
  return (
    <View style={[styles.row, isSideBySide && styles.sideBySide]}>
      {items.map((item, index) => (
        <View key={index} style={isSideBySide && styles.cell}>
          <GiftOfferCard item={item} isCheckoutOpen={isCheckoutOpen} />
        </View>
      ))}
      {isSideBySide && items.length < COLUMN_COUNT && <View style={styles.cell} />}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { gap: spacing.gap, paddingBottom: spacing.gap },
  sideBySide: { flexDirection: 'row' },
  cell: { flex: 1 },
})
