import { Image, type ImageProps } from 'expo-image'
import { PixelRatio } from 'react-native'

import { type RemoteImage, selectRenditionUrl } from '@/lib/images'
import { resolveUrl } from '@/lib/urls'

// A denser screen shows no visible gain in a photo, and costs twice the bytes.
const MAX_PIXEL_RATIO = 2
const FADE_DURATION_MS = 150

interface PhotoProps extends Pick<ImageProps, 'style' | 'contentPosition' | 'accessibilityLabel'> {
  image: RemoteImage
  /** In points. It selects the rendition; `style` sets the size. */
  displayWidth: number
}

/** An uploaded image that covers its box: the blurred thumbnail at once, then a rendition that is cached on disk. */
export default function Photo({ image, displayWidth, ...props }: PhotoProps) {
  const pixelWidth = displayWidth * Math.min(PixelRatio.get(), MAX_PIXEL_RATIO)
  return (
    <Image
      source={{ uri: resolveUrl(selectRenditionUrl(image, pixelWidth)) }}
      placeholder={image.placeholder ? { uri: image.placeholder } : undefined}
      placeholderContentFit="cover"
      contentFit="cover"
      cachePolicy="memory-disk"
      recyclingKey={image.url}
      transition={FADE_DURATION_MS}
      accessible={Boolean(props.accessibilityLabel)}
      {...props}
    />
  )
}
