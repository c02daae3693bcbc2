import { buildPresentation, buildTextNode } from '../../dev/inMemoryApi/layoutRecords'
import { createCanvas, listTileOffsets, resolveFrame, samplePose } from './layoutScene'

const REST = { opacity: 1, x: 0, y: 0, scale_x: 1, scale_y: 1, rotation: 0, reveal: null }
const FADE_IN_AND_OUT = {
  delay: 1000,
  duration: 1000,
  origin: [0.5, 0.5],
  is_linear: true,
  keyframes: [
    { ...REST, offset: 0, opacity: 0.2 },
    { ...REST, offset: 0.5 },
    { ...REST, offset: 1, opacity: 0 },
  ],
}

test('a frame scales with the tighter axis of the canvas', () => {
  const canvas = createCanvas(buildPresentation().scene, 1000, 320)

  expect(resolveFrame(buildTextNode('Ana').box, canvas)).toEqual({ left: 425, top: 140, width: 150, height: 40 })
})

test('tiles cover the length with one in the centre', () => {
  expect(listTileOffsets(250, 100)).toEqual([-25, 75, 175])
})

test('a band as high as its tile has one row', () => {
  expect(listTileOffsets(100.01, 100)).toHaveLength(1)
})

test.each([
  [0, 0.2],
  [1250, 0.6],
  [1750, 0.5],
  [Infinity, 0],
])('at %d ms the opacity is %d', (elapsedMs, expectedOpacity) => {
  expect(samplePose(FADE_IN_AND_OUT, elapsedMs).opacity).toBeCloseTo(expectedOpacity)
})
