import { Image } from 'expo-image'
import { StyleSheet, Text, View, type ViewStyle } from 'react-native'

import Photo from '@/components/media/Photo'
import type { SceneNode } from '@/lib/api/layouts'
import type { Schema } from '@/lib/api/types'
import type { Frame } from '@/lib/layoutScene'

import TiledArtwork from './TiledArtwork'

interface NodePaintProps {
  node: SceneNode
  frame: Frame
  unit: number
  artworkUri: string | undefined
  fontFamily: string | undefined
  cover: Schema<'Image'> | null
}

/** Fills its parent with what one node shows: a shape, an artwork, the cover photo or a line of text. */
export default function NodePaint({ node, frame, unit, artworkUri, fontFamily, cover }: NodePaintProps) {
  const { box, text, tile_size: tileSize } = node
  const shape: ViewStyle = {
    borderTopLeftRadius: box.top_radius * unit,
    borderTopRightRadius: box.top_radius * unit,
    borderBottomLeftRadius: box.bottom_radius * unit,
    borderBottomRightRadius: box.bottom_radius * unit,
    backgroundColor: node.fill ?? undefined,
    borderColor: node.stroke ?? undefined,
    borderWidth: node.stroke ? Math.max(node.stroke_width * unit, StyleSheet.hairlineWidth) : 0,
    transform: [{ scaleX: node.flip_x ? -1 : 1 }, { scaleY: node.flip_y ? -1 : 1 }],
  }

  return (
    <View style={[StyleSheet.absoluteFill, text ? styles.line : styles.picture, shape]}>
      {node.kind === 'photo' && cover && (
        <Photo image={cover} displayWidth={frame.width} style={StyleSheet.absoluteFill} />
      )}
      {artworkUri && tileSize && (
        <TiledArtwork uri={artworkUri} {...frame} tileWidth={tileSize[0] * unit} tileHeight={tileSize[1] * unit} />
      )}
      {artworkUri && !tileSize && (
        <Image
          source={artworkUri}
          contentFit={node.is_cropped ? 'cover' : 'fill'}
          cachePolicy="memory-disk"
          style={StyleSheet.absoluteFill}
        />
      )}
      {text && (
        // The server fits each line to the artwork, so the system's font scale cannot apply.
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={{
            fontFamily,
            fontSize: text.size * unit,
            letterSpacing: text.letter_spacing * text.size * unit,
            color: text.color,
            textAlign: text.alignment,
          }}
        >
          {text.value}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({ line: { justifyContent: 'center' }, picture: { overflow: 'hidden' } })
