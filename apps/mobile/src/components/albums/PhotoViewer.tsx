import { Stack, useIsFocused } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { type ReactNode, useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit'

import Photo from '@/components/media/Photo'
import Column from '@/components/ui/Column'
import IconButton from '@/components/ui/IconButton'
import Row from '@/components/ui/Row'
import Typography from '@/components/ui/Typography'
import type { PublicPhoto } from '@/lib/api/albums'
import { fitSize } from '@/lib/images'
import { goBack } from '@/lib/navigation'
import { colors, MAX_CONTROL_FONT_SCALE, spacing } from '@/theme'

const SLIDESHOW_INTERVAL_MS = 4000
const MAX_ZOOM_SCALE = 4
// The rendition is chosen for this scale, so that it stays sharp when zoomed.
const SHARP_ZOOM_SCALE = 2

/** The parameters of the couple's and the guests' viewer routes. */
export type ViewerParams = { albumId: string; photoId?: string; slideshow?: string }

interface PhotoViewerProps {
  /** Not empty. */
  photos: PublicPhoto[]
  initialPhotoId?: string
  startsPlaying?: boolean
  renderActions?(photo: PublicPhoto): ReactNode
}

/** A whole screen. Swipe changes the photo, pinch or double tap zooms, and a tap hides the controls. */
export default function PhotoViewer({
  photos,
  initialPhotoId,
  startsPlaying = false,
  renderActions,
}: PhotoViewerProps) {
  const { t } = useTranslation()
  const windowSize = useWindowDimensions()
  const insets = useSafeAreaInsets()
  const galleryRef = useRef<GalleryRefType>(null)
  const isFocused = useIsFocused()
  const [initialIndex] = useState(() =>
    Math.max(
      0,
      photos.findIndex(({ id }) => id === initialPhotoId),
    ),
  )
  const [galleryIndex, setGalleryIndex] = useState(initialIndex)
  const [isPlaying, setIsPlaying] = useState(startsPlaying)
  const [areControlsVisible, setAreControlsVisible] = useState(true)
  const photoCount = photos.length
  const index = Math.min(galleryIndex, photoCount - 1)
  const photo = photos[index]
  const positionLabel = t('guest.album.photoLabel', { number: index + 1, total: photoCount })

  // The last photo can be deleted while it is on screen.
  useEffect(() => {
    if (index !== galleryIndex) galleryRef.current?.setIndex(index)
  }, [index, galleryIndex])

  useEffect(() => {
    if (!isPlaying || !isFocused) return
    const timer = setTimeout(() => galleryRef.current?.setIndex((index + 1) % photoCount), SLIDESHOW_INTERVAL_MS)
    return () => clearTimeout(timer)
  }, [isPlaying, isFocused, index, photoCount])

  function renderPhoto(slide: PublicPhoto) {
    const size = fitSize(slide, windowSize)
    return <Photo image={slide} displayWidth={size.width * SHARP_ZOOM_SCALE} style={size} />
  }

  return (
    <View style={styles.viewer}>
      <Stack.Screen options={{ gestureEnabled: false }} />
      {isFocused && <StatusBar style="light" />}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={positionLabel}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          galleryRef.current?.setIndex(index + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        style={styles.gallery}
      >
        <Gallery
          ref={galleryRef}
          data={photos}
          keyExtractor={({ id }) => id}
          renderItem={renderPhoto}
          initialIndex={initialIndex}
          windowSize={3}
          gap={spacing.cardPadding}
          maxScale={MAX_ZOOM_SCALE}
          tapOnEdgeToItem={false}
          onIndexChange={setGalleryIndex}
          onTap={() => setAreControlsVisible((areVisible) => !areVisible)}
          onPanStart={() => setIsPlaying(false)}
          onZoomBegin={() => setIsPlaying(false)}
          onSwipe={(direction) => direction === 'down' && goBack()}
        />
      </View>
      {areControlsVisible && (
        <>
          <Row isSpread style={[styles.bar, { top: 0, paddingTop: insets.top + spacing.gap }]}>
            <IconButton icon="close" label={t('guest.album.close')} onPress={goBack} />
            <Typography variant="label" color="textOnPrimary">{`${index + 1} / ${photoCount}`}</Typography>
            <IconButton
              icon={isPlaying ? 'pause' : 'play'}
              label={t(isPlaying ? 'guest.album.pause' : 'guest.album.slideshow')}
              isDisabled={photoCount < 2}
              onPress={() => setIsPlaying(!isPlaying)}
            />
          </Row>
          <Column style={[styles.bar, { bottom: 0, paddingBottom: insets.bottom + spacing.gap }]}>
            {Boolean(photo.caption) && (
              <ScrollView style={styles.caption}>
                <Typography color="textOnPrimary" align="center" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                  {photo.caption}
                </Typography>
              </ScrollView>
            )}
            {!isPlaying && renderActions?.(photo)}
          </Column>
        </>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.primary },
  gallery: { flex: 1, zIndex: 0 },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingHorizontal: spacing.screenPadding,
    paddingVertical: spacing.gap,
    backgroundColor: `${colors.primary}B3`,
  },
  caption: { maxHeight: 160 },
})
