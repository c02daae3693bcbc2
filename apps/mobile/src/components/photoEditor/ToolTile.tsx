import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'

import Touchable from '@/components/ui/Touchable'
import Typography from '@/components/ui/Typography'
import { playTapHaptic } from '@/lib/haptics'
import { colors, radii, spacing } from '@/theme'

export const TOOL_TILE_EDGE = 60

interface ToolTileProps {
  label: string
  /** Makes the tile a radio button. */
  isChecked?: boolean
  onPress(): void
}

/** A square picture with a label, in the toolbar below the editor's canvas. */
export default function ToolTile({ label, isChecked, onPress, children }: PropsWithChildren<ToolTileProps>) {
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => {
        playTapHaptic()
        onPress()
      }}
      style={styles.tile}
    >
      <View style={[styles.ring, isChecked && styles.checkedRing]}>
        <View style={styles.picture}>{children}</View>
      </View>
      <Typography
        variant={isChecked ? 'badge' : 'caption'}
        color={isChecked ? 'textPrimary' : 'textSecondary'}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: spacing.tiny },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.small + 4 },
  checkedRing: { borderColor: colors.primary },
  picture: {
    width: TOOL_TILE_EDGE,
    height: TOOL_TILE_EDGE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: colors.muted,
  },
  label: { lineHeight: 18 },
})
