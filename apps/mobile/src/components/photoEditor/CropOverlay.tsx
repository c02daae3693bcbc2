import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

import type { Size } from '@/lib/images'
import { type Corner, type Crop, moveCrop, resizeCrop } from '@/lib/photoEdit'
import { colors, sizes } from '@/theme'

/** Half a handle lies outside the photo, and Android delivers no touch outside a parent's bounds. */
export const CROP_MARGIN = sizes.touchTarget / 2
const BRACKET_WIDTH = 4
const CORNERS: Record<string, Corner> = {
  topLeft: { isTop: true, isLeft: true },
  topRight: { isTop: true, isLeft: false },
  bottomLeft: { isTop: false, isLeft: true },
  bottomRight: { isTop: false, isLeft: false },
}

interface CropOverlayProps {
  /** The size of the rotated photo on screen. The overlay's parent is larger by CROP_MARGIN on each side. */
  size: Size
  crop: Crop
  isLocked: boolean
  onChange(crop: Crop): void
}

export default function CropOverlay({ size, crop, isLocked, onChange }: CropOverlayProps) {
  const [dragStartCrop, setDragStartCrop] = useState(crop)
  const left = crop.x * size.width
  const top = crop.y * size.height
  const width = crop.width * size.width
  const height = crop.height * size.height

  function createDragGesture(name: string, getCrop: (deltaX: number, deltaY: number) => Crop) {
    return Gesture.Pan()
      .withTestId(`crop-${name}`)
      .runOnJS(true)
      .onBegin(() => setDragStartCrop(crop))
      .onUpdate(({ translationX, translationY }) =>
        onChange(getCrop(translationX / size.width, translationY / size.height)),
      )
  }

  const maskWidths = {
    borderLeftWidth: left,
    borderTopWidth: top,
    borderRightWidth: Math.max(0, size.width - left - width),
    borderBottomWidth: Math.max(0, size.height - top - height),
  }

  return (
    <>
      <View style={[styles.mask, maskWidths]} />
      <GestureDetector
        gesture={createDragGesture('frame', (deltaX, deltaY) => moveCrop(dragStartCrop, deltaX, deltaY))}
      >
        <View style={[styles.frame, { left: left + CROP_MARGIN, top: top + CROP_MARGIN, width, height }]}>
          <View style={[styles.guides, styles.verticalGuides]} />
          <View style={[styles.guides, styles.horizontalGuides]} />
        </View>
      </GestureDetector>
      {Object.entries(CORNERS).map(([name, corner]) => (
        <GestureDetector
          key={name}
          gesture={createDragGesture(name, (deltaX, deltaY) =>
            resizeCrop(dragStartCrop, corner, deltaX, deltaY, isLocked),
          )}
        >
          <View
            testID={`crop-handle-${name}`}
            style={[
              styles.handle,
              { left: corner.isLeft ? left : left + width, top: corner.isTop ? top : top + height },
            ]}
          >
            <View
              style={[
                styles.bracket,
                corner.isLeft ? styles.leftBracket : styles.rightBracket,
                corner.isTop ? styles.topBracket : styles.bottomBracket,
              ]}
            />
          </View>
        </GestureDetector>
      ))}
    </>
  )
}

const styles = StyleSheet.create({
  mask: { position: 'absolute', inset: CROP_MARGIN, borderColor: `${colors.primary}B3` },
  frame: { position: 'absolute', borderWidth: 1, borderColor: colors.card },
  guides: { position: 'absolute', borderColor: `${colors.card}73` },
  verticalGuides: { top: 0, bottom: 0, left: '33.3%', right: '33.3%', borderLeftWidth: 1, borderRightWidth: 1 },
  horizontalGuides: { left: 0, right: 0, top: '33.3%', bottom: '33.3%', borderTopWidth: 1, borderBottomWidth: 1 },
  handle: { position: 'absolute', width: sizes.touchTarget, height: sizes.touchTarget },
  bracket: { position: 'absolute', width: 24, height: 24, borderColor: colors.gold },
  leftBracket: { left: CROP_MARGIN - BRACKET_WIDTH, borderLeftWidth: BRACKET_WIDTH },
  rightBracket: { right: CROP_MARGIN - BRACKET_WIDTH, borderRightWidth: BRACKET_WIDTH },
  topBracket: { top: CROP_MARGIN - BRACKET_WIDTH, borderTopWidth: BRACKET_WIDTH },
  bottomBracket: { bottom: CROP_MARGIN - BRACKET_WIDTH, borderBottomWidth: BRACKET_WIDTH },
})
