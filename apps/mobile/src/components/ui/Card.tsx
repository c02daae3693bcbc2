import type { PropsWithChildren } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

import { cardSurface, spacing } from '@/theme'

import Touchable from './Touchable'

interface CardProps {
  onPress?(): void
  /** Lets pictures and rows reach the card's edges. */
  isFlush?: boolean
  style?: StyleProp<ViewStyle>
}

export default function Card({ onPress, isFlush, style, children }: PropsWithChildren<CardProps>) {
  const cardStyle = [styles.card, !isFlush && styles.padded, style]
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  )
}

const styles = StyleSheet.create({
  card: { ...cardSurface, overflow: 'hidden' },
  padded: { padding: spacing.cardPadding, gap: spacing.gap },
})
