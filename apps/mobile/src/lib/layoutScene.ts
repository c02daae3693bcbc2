/** The arithmetic of a layout's scene: lengths in points, and an animation's state at a time. */
import { Easing } from 'react-native-reanimated'

import type { components } from '@/generated/api'

type Schemas = components['schemas']

export interface Canvas {
  width: number
  height: number
  /** The points in one unit of the scene. */
  unit: number
}

export interface Frame {
  left: number
  top: number
  width: number
  height: number
}

export type Pose = Record<Exclude<keyof Schemas['Keyframe'], 'offset'>, number>

const easeProgress = Easing.bezierFn(0.4, 0, 0.2, 1)

export function createCanvas(scene: Schemas['Scene'], width: number, height: number): Canvas {
  return { width, height, unit: Math.min(width / scene.min_width, height / scene.min_height) }
}

export function resolveFrame(box: Schemas['Box'], canvas: Canvas): Frame {
  const resolveLength = ({ fraction, units }: Schemas['Length'], size: number) => fraction * size + units * canvas.unit
  return {
    left: resolveLength(box.x, canvas.width),
    top: resolveLength(box.y, canvas.height),
    width: resolveLength(box.width, canvas.width),
    height: resolveLength(box.height, canvas.height),
  }
}

/** Returns where each tile starts along one axis, with one tile centred in `length`. */
export function listTileOffsets(length: number, tileLength: number): number[] {
  const centerOffset = (length - tileLength) / 2
  const sideCount = Math.max(Math.ceil(centerOffset / tileLength - 0.001), 0)
  return Array.from({ length: 2 * sideCount + 1 }, (_, index) => centerOffset + (index - sideCount) * tileLength)
}

/** Eases between each pair of keyframes, as CSS does. */
export function samplePose(animation: Schemas['Animation'], elapsedMs: number): Pose {
  'worklet'
  const { keyframes, delay, duration } = animation
  const progress = Math.min(Math.max((elapsedMs - delay) / duration, 0), 1)
  const endIndex = keyframes.findIndex((keyframe, index) => index > 0 && keyframe.offset >= progress)
  const start = keyframes[endIndex - 1]
  const end = keyframes[endIndex]
  const linearShare = (progress - start.offset) / (end.offset - start.offset)
  const share = animation.is_linear ? linearShare : easeProgress(linearShare)
  const mixValues = (from: number, to: number) => from + (to - from) * share

  return {
    opacity: mixValues(start.opacity, end.opacity),
    x: mixValues(start.x, end.x),
    y: mixValues(start.y, end.y),
    scale_x: mixValues(start.scale_x, end.scale_x),
    scale_y: mixValues(start.scale_y, end.scale_y),
    rotation: mixValues(start.rotation, end.rotation),
    reveal: mixValues(start.reveal ?? 1, end.reveal ?? 1),
  }
}
