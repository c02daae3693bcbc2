import { Pressable, StyleSheet, View } from 'react-native'
import type { SharedValue } from 'react-native-reanimated'

import { useLayoutFonts } from '@/hooks/useLayoutFonts'
import type { Presentation, SceneNode } from '@/lib/api/layouts'
import type { Schema } from '@/lib/api/types'
import { createCanvas, resolveFrame } from '@/lib/layoutScene'
import { resolveUrl } from '@/lib/urls'
import { spacing } from '@/theme'

import AnimatedNode from './AnimatedNode'
import NodePaint from './NodePaint'

const FONT_ROLES = ['display', 'accent', 'body', 'bold'] as const

interface SceneViewProps {
  presentation: Presentation
  nodes: SceneNode[]
  cover: Schema<'Image'> | null
  width: number
  height: number
  /** The intro's clock. Without it the scene is still. */
  elapsedMs?: SharedValue<number>
  onAction?(): void
}

/** Draws the nodes of a layout's scene. A screen reader hears their text as one heading, then the button. */
export default function SceneView({ presentation, nodes, cover, width, height, elapsedMs, onAction }: SceneViewProps) {
  const fonts = useLayoutFonts(presentation)
  const canvas = createCanvas(presentation.scene, width, height)
  const lines = nodes.flatMap(({ kind, text }) => (kind === 'text' && text ? [text.value] : []))
  const action = nodes.find(({ kind }) => kind === 'action')

  function renderNode(node: SceneNode, index: number) {
    const frame = resolveFrame(node.box, canvas)
    const fontRole = FONT_ROLES.find((role) => presentation.fonts[role].id === node.text?.typeface_id)
    const paint = (
      <NodePaint
        node={node}
        frame={frame}
        unit={canvas.unit}
        artworkUri={node.artwork_name ? resolveUrl(presentation.scene.artwork_urls[node.artwork_name]) : undefined}
        fontFamily={fontRole && fonts[fontRole]}
        cover={cover}
      />
    )
    return (
      <View key={index} style={[styles.node, frame, { transform: [{ rotate: `${node.box.rotation}deg` }] }]}>
        {elapsedMs && node.animation ? (
          <AnimatedNode animation={node.animation} elapsedMs={elapsedMs} frame={frame}>
            {paint}
          </AnimatedNode>
        ) : (
          paint
        )}
      </View>
    )
  }

  return (
    <View style={[styles.canvas, { width, height, backgroundColor: presentation.theme.colors.background }]}>
      <View accessible role="heading" aria-label={lines.join(' ')} style={StyleSheet.absoluteFill}>
        {nodes.map(renderNode)}
      </View>
      {action && onAction && (
        <Pressable
          role="button"
          aria-label={action.text?.value}
          onPress={onAction}
          hitSlop={spacing.small}
          style={({ pressed }) => [
            styles.node,
            resolveFrame(action.box, canvas),
            pressed && [styles.pressed, { borderRadius: action.box.top_radius * canvas.unit }],
          ]}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  canvas: { overflow: 'hidden' },
  node: { position: 'absolute' },
  pressed: { backgroundColor: 'rgba(255, 255, 255, 0.25)' },
})
