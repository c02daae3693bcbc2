import { StyleSheet, View } from 'react-native'

import LayoutThumbnail from '@/components/layouts/LayoutThumbnail'
import { useDesigns } from '@/hooks/useLayouts'
import { colors, radii } from '@/theme'

/** Three premium layouts in a fan, with `layoutId` in front. */
export default function PremiumShowcase({ layoutId }: { layoutId?: string }) {
  const designs = (useDesigns().data ?? []).filter((design) => design.premium)
  const chosenLayout = designs.flatMap((design) => design.layouts).find(({ id }) => id === layoutId)
  const otherLayouts = designs
    .filter((design) => !design.layouts.some(({ id }) => id === layoutId))
    .map((design) => design.layouts[0])
  const [front, left, right] = chosenLayout ? [chosenLayout, ...otherLayouts] : otherLayouts

  return (
    <View aria-hidden style={styles.showcase}>
      {left && <LayoutThumbnail layout={left} style={[styles.side, styles.left]} />}
      {right && <LayoutThumbnail layout={right} style={[styles.side, styles.right]} />}
      {front && (
        <View style={styles.front}>
          <LayoutThumbnail layout={front} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  showcase: {
    height: 224,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.muted,
  },
  front: { width: 126, borderRadius: radii.small, boxShadow: '0 6px 18px rgba(20, 27, 45, 0.28)' },
  side: { position: 'absolute', width: 104 },
  left: { transform: [{ translateX: -78 }, { translateY: 8 }, { rotate: '-9deg' }] },
  right: { transform: [{ translateX: 78 }, { translateY: 8 }, { rotate: '9deg' }] },
})
