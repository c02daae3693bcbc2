import { useWindowDimensions } from 'react-native'

import Photo from '@/components/media/Photo'
import { useCoupleNames, useGuestSite } from '@/hooks/useGuestSite'

const MIN_ASPECT_RATIO = 0.8

/** Shows the cover photo below a hero that has no slot for it. */
export default function CoverPhoto() {
  const { cover_photo: photo, presentation } = useGuestSite()
  const coupleNames = useCoupleNames()
  const { width } = useWindowDimensions()
  if (!photo || presentation.shows_cover) return null

  const aspectRatio = Math.max(photo.width / photo.height, MIN_ASPECT_RATIO)
  return <Photo image={photo} displayWidth={width} accessibilityLabel={coupleNames} style={{ width, aspectRatio }} />
}
