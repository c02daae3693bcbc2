import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useBanner } from '@/hooks/useLayouts'
import type { SceneNode } from '@/lib/api/layouts'
import { colors } from '@/theme'

import SceneView from './SceneView'

const ASPECT_RATIO = 16 / 9
/** A generous estimate, in em, for a spaced capital of any body font. */
const CAPTION_CHARACTER_WIDTH = 0.76

function fillCaption(node: SceneNode, caption: string): SceneNode {
  if (node.role !== 'caption' || !node.text) return node
  const size = Math.min(node.text.size, node.box.width.units / (caption.length * CAPTION_CHARACTER_WIDTH))
  return { ...node, text: { ...node.text, value: caption.toUpperCase(), size } }
}

/** The current site's artwork with the couple's names, above a short `caption`. It fills its parent's width. */
export default function LayoutBanner({ caption }: { caption: string }) {
  const { data: banner } = useBanner()
  const [width, setWidth] = useState(0)

  return (
    <View style={styles.banner} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {banner && (
        <SceneView
          {...banner}
          nodes={banner.presentation.scene.nodes.map((node) => fillCaption(node, caption))}
          width={Math.max(width, 1)}
          height={Math.max(width, 1) / ASPECT_RATIO}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({ banner: { aspectRatio: ASPECT_RATIO, backgroundColor: colors.muted } })
