import type { ComponentProps } from 'react'
import { StyleSheet } from 'react-native'

import Card from '@/components/ui/Card'
import { useGuestTheme } from '@/hooks/useGuestSite'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import { spacing } from '@/theme'

/** A Card in the colors and radius of the site's layout. */
export default function GuestCard({ style, ...props }: ComponentProps<typeof Card>) {
  const { colors, cardRadius } = useGuestTheme()
  const isNarrow = useIsNarrow()
  const surface = { backgroundColor: colors.surface, borderColor: colors.border, borderRadius: cardRadius }
  return <Card {...props} style={[surface, !props.isFlush && [styles.padded, isNarrow && styles.narrow], style]} />
}

const styles = StyleSheet.create({
  padded: { padding: spacing.screenPadding, gap: spacing.cardPadding },
  narrow: { paddingHorizontal: spacing.gap },
})
