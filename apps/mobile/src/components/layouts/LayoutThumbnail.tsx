import { Image, type ImageProps } from 'expo-image'
import { StyleSheet } from 'react-native'

import type { DesignLayout } from '@/lib/api/layouts'
import { resolveUrl } from '@/lib/urls'
import { animations, colors, radii } from '@/theme'

export default function LayoutThumbnail({ layout, style }: { layout: DesignLayout; style?: ImageProps['style'] }) {
  return (
    <Image
      source={resolveUrl(layout.thumbnail_url)}
      recyclingKey={layout.id}
      cachePolicy="memory-disk"
      transition={animations.fadeDurationMs}
      style={[styles.thumbnail, { backgroundColor: layout.background }, style]}
    />
  )
}

const styles = StyleSheet.create({
  thumbnail: { aspectRatio: 2 / 3, borderRadius: radii.small, borderWidth: 1, borderColor: colors.border },
})
