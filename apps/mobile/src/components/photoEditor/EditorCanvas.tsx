import { Image } from 'expo-image'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import Photo from '@/components/media/Photo'
import type { PhotoEdit } from '@/lib/api/albums'
import { fitSize, type RemoteImage, type Size } from '@/lib/images'
import { type Crop, getRotatedSize, NEUTRAL_EDIT } from '@/lib/photoEdit'
import { colors, radii } from '@/theme'

import CropOverlay, { CROP_MARGIN } from './CropOverlay'

interface EditorCanvasProps {
  original: RemoteImage
  filteredUri: string | undefined
  edit: PhotoEdit
  /** Shows the whole photo under the crop's handles, instead of the cropped result. */
  isCropping: boolean
  isAspectLocked: boolean
  onCropChange(crop: Crop): void
}

export default function EditorCanvas({
  original,
  filteredUri,
  edit,
  isCropping,
  isAspectLocked,
  onCropChange,
}: EditorCanvasProps) {
  const [canvasSize, setCanvasSize] = useState<Size>()

  function renderPhoto({ width, height }: Size) {
    const crop = isCropping ? NEUTRAL_EDIT.crop : edit.crop
    const rotatedPixels = getRotatedSize(original, edit.rotation)
    const viewport = fitSize(
      { width: rotatedPixels.width * crop.width, height: rotatedPixels.height * crop.height },
      { width: width - 2 * CROP_MARGIN, height: height - 2 * CROP_MARGIN },
    )
    const rotatedSize = { width: viewport.width / crop.width, height: viewport.height / crop.height }
    const uprightSize = getRotatedSize(rotatedSize, edit.rotation)
    // A view rotates about its center, so the upright photo is centered on the box of the rotated one.
    const photoStyle = {
      ...uprightSize,
      left: (rotatedSize.width - uprightSize.width) / 2 - crop.x * rotatedSize.width,
      top: (rotatedSize.height - uprightSize.height) / 2 - crop.y * rotatedSize.height,
      transform: [{ rotate: `${edit.rotation}deg` }],
    }

    return (
      <View>
        <View style={[styles.viewport, viewport]}>
          {filteredUri ? (
            <Image source={filteredUri} cachePolicy="none" style={[styles.photo, photoStyle]} />
          ) : (
            <Photo image={original} displayWidth={uprightSize.width} style={[styles.photo, photoStyle]} />
          )}
        </View>
        {isCropping && (
          <CropOverlay size={viewport} crop={edit.crop} isLocked={isAspectLocked} onChange={onCropChange} />
        )}
      </View>
    )
  }

  return (
    <View
      testID="editor-canvas"
      onLayout={({ nativeEvent }) => setCanvasSize(nativeEvent.layout)}
      style={styles.canvas}
    >
      {canvasSize && renderPhoto(canvasSize)}
    </View>
  )
}

const styles = StyleSheet.create({
  canvas: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
  viewport: { margin: CROP_MARGIN, overflow: 'hidden' },
  photo: { position: 'absolute' },
})
