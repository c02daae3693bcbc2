/** The geometry of the photo editor. A crop is in fractions of the rotated photo, as the server takes it. */
import type { components } from '@/generated/api'

import type { Size } from './images'

type PhotoEdit = components['schemas']['PhotoEdit']
export type Crop = PhotoEdit['crop']

export interface Corner {
  isLeft: boolean
  isTop: boolean
}

const MIN_CROP_FRACTION = 0.15

export const NEUTRAL_EDIT: PhotoEdit = { rotation: 0, crop: { x: 0, y: 0, width: 1, height: 1 }, filter_id: 'none' }

export const ASPECT_PRESETS = { '1:1': 1, '4:5': 4 / 5, '3:2': 3 / 2, '16:9': 16 / 9, '9:16': 9 / 16 } as const
export type AspectPreset = keyof typeof ASPECT_PRESETS

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum)
}

export function isSameEdit(first: PhotoEdit, second: PhotoEdit): boolean {
  const cropKeys = ['x', 'y', 'width', 'height'] as const
  const hasSameCrop = cropKeys.every((key) => first.crop[key] === second.crop[key])
  return hasSameCrop && first.rotation === second.rotation && first.filter_id === second.filter_id
}

export function getRotatedSize({ width, height }: Size, rotation: number): Size {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width }
}

/** Rotates the photo 90 degrees clockwise. The crop rotates with it, and so keeps the same part of the picture. */
export function rotateEdit(edit: PhotoEdit): PhotoEdit {
  const { x, y, width, height } = edit.crop
  return {
    ...edit,
    rotation: ((edit.rotation + 90) % 360) as PhotoEdit['rotation'],
    crop: { x: Math.max(0, 1 - y - height), y: x, width: height, height: width },
  }
}

/** Returns the largest centered crop of `rotatedSize` that has the proportions of `preset`. */
export function fitCrop(rotatedSize: Size, preset: AspectPreset): Crop {
  const ratio = (ASPECT_PRESETS[preset] * rotatedSize.height) / rotatedSize.width
  const width = Math.min(1, ratio)
  const height = Math.min(1, 1 / ratio)
  return { x: (1 - width) / 2, y: (1 - height) / 2, width, height }
}

export function moveCrop(crop: Crop, deltaX: number, deltaY: number): Crop {
  return {
    ...crop,
    x: clampValue(crop.x + deltaX, 0, 1 - crop.width),
    y: clampValue(crop.y + deltaY, 0, 1 - crop.height),
  }
}

/** Drags `corner` while the opposite corner stays. With `isLocked` the crop keeps its proportions. */
export function resizeCrop(crop: Crop, corner: Corner, deltaX: number, deltaY: number, isLocked: boolean): Crop {
  const maxWidth = Math.min(1, corner.isLeft ? crop.x + crop.width : 1 - crop.x)
  const maxHeight = Math.min(1, corner.isTop ? crop.y + crop.height : 1 - crop.y)
  let width = clampValue(crop.width + (corner.isLeft ? -deltaX : deltaX), MIN_CROP_FRACTION, maxWidth)
  let height = clampValue(crop.height + (corner.isTop ? -deltaY : deltaY), MIN_CROP_FRACTION, maxHeight)
  if (isLocked) {
    const ratio = crop.width / crop.height
    width = Math.min((width + height * ratio) / 2, maxWidth, maxHeight * ratio)
    height = Math.min(width / ratio, maxHeight)
  }
  return { x: corner.isLeft ? maxWidth - width : crop.x, y: corner.isTop ? maxHeight - height : crop.y, width, height }
}
