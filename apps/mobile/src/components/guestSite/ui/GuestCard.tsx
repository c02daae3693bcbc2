import type { PropsWithChildren } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

import Touchable from '@/components/ui/Touchable'
import { useGuestTheme } from '@/hooks/useGuestSite'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import { spacing } from '@/theme'

interface GuestCardProps {
  onPress?(): void
  /** Lets pictures reach the card's edges. */
  isFlush?: boolean
  style?: StyleProp<ViewStyle>
}

export default function GuestCard({ onPress, isFlush, style, children }: PropsWithChildren<GuestCardProps>) {
  const { colors, cardRadius } = useGuestTheme()
  const isNarrow = useIsNarrow()
  const surface = { backgroundColor: colors.surface, borderColor: colors.border, borderRadius: cardRadius }
  const cardStyle = [styles.card, surface, !isFlush && styles.padded, !isFlush && isNarrow && styles.narrow, style]

  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  )
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, overflow: 'hidden' },
  padded: { padding: spacing.screenPadding, gap: spacing.cardPadding },
  narrow: { paddingHorizontal: spacing.gap },
})
