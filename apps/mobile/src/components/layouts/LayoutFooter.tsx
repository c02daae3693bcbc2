import { Image } from 'expo-image'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Presentation } from '@/lib/api/layouts'
import { resolveUrl } from '@/lib/urls'

import TiledArtwork from './TiledArtwork'

/** The ornament that ends a page. */
export default function LayoutFooter({ presentation: { footer } }: { presentation: Presentation }) {
  const [width, setWidth] = useState(0)
  const uri = resolveUrl(footer.url)

  return (
    <View
      style={[styles.footer, { height: footer.height }]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {footer.is_repeated ? (
        <TiledArtwork
          uri={uri}
          width={width}
          height={footer.height}
          tileWidth={footer.width}
          tileHeight={footer.height}
        />
      ) : (
        <Image source={uri} contentFit="contain" contentPosition="bottom" style={StyleSheet.absoluteFill} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({ footer: { overflow: 'hidden' } })
