import { Image } from 'expo-image'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

import Photo from '@/components/media/Photo'
import type { Picture } from '@/lib/api/catalog'
import type { RemoteImage } from '@/lib/images'
import { resolveUrl } from '@/lib/urls'
import { colors } from '@/theme'

const PICTURE_TO_HEIGHT_RATIO = 0.66
const MAX_PICTURE_SIZE = 104
const WIDTH_TO_HEIGHT_RATIO = 2

interface GiftPictureProps {
  picture: Picture | undefined
  photo?: RemoteImage | null
  height?: number
  style?: StyleProp<ViewStyle>
}

/** The couple's photo or, without one, the picture on its tint. Decorative: a title always accompanies it. */
export default function GiftPicture({ picture, photo, height = 108, style }: GiftPictureProps) {
  const size = Math.min(height * PICTURE_TO_HEIGHT_RATIO, MAX_PICTURE_SIZE)
  return (
    <View aria-hidden style={[styles.frame, { height, backgroundColor: picture?.tint ?? colors.muted }, style]}>
      {photo && <Photo image={photo} displayWidth={height * WIDTH_TO_HEIGHT_RATIO} style={StyleSheet.absoluteFill} />}
      {!photo && picture && (
        <Image
          source={{ uri: resolveUrl(picture.url) }}
          recyclingKey={picture.id}
          style={{ width: size, height: size }}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
})
