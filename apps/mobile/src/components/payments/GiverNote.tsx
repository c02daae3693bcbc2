import { StyleSheet, View } from 'react-native'

import Typography from '@/components/ui/Typography'
import { colors, radii, spacing } from '@/theme'

export default function GiverNote({ note, maxLineCount }: { note: string; maxLineCount?: number }) {
  if (!note) return null
  return (
    <View style={styles.bubble}>
      <Typography numberOfLines={maxLineCount}>{note}</Typography>
    </View>
  )
}

const styles = StyleSheet.create({
  bubble: {
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: spacing.gap,
    borderRadius: radii.small,
    borderTopLeftRadius: spacing.tiny,
    backgroundColor: colors.muted,
  },
})
