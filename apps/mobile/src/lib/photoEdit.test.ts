import fc from 'fast-check'

import { fitCrop, moveCrop, NEUTRAL_EDIT, resizeCrop, rotateEdit } from './photoEdit'

const CROP = { x: 0.25, y: 0, width: 0.5, height: 0.25 }
const deltas = fc.double({ min: -2, max: 2, noNaN: true })
const corners = fc.record({ isLeft: fc.boolean(), isTop: fc.boolean() })

test('a rotation keeps the crop on the same part of the picture', () => {
  expect(rotateEdit({ ...NEUTRAL_EDIT, crop: CROP }).crop).toEqual({ x: 0.75, y: 0.25, width: 0.25, height: 0.5 })
})

test('the square preset takes the middle of a landscape photo', () => {
  expect(fitCrop({ width: 400, height: 200 }, '1:1')).toEqual({ x: 0.25, y: 0, width: 0.5, height: 1 })
})

test('a moved crop stops at the edge', () => {
  expect(moveCrop(CROP, 0.9, -0.5)).toEqual({ ...CROP, x: 0.5 })
})

test('dragging a corner leaves the opposite corner where it was', () => {
  const crop = resizeCrop(NEUTRAL_EDIT.crop, { isLeft: true, isTop: true }, 0.25, 0.5, false)

  expect(crop).toEqual({ x: 0.25, y: 0.5, width: 0.75, height: 0.5 })
})

test('a resized crop stays inside the photo', () => {
  const property = fc.property(corners, deltas, deltas, fc.boolean(), (corner, deltaX, deltaY, isLocked) => {
    const { x, y, width, height } = resizeCrop(CROP, corner, deltaX, deltaY, isLocked)
    expect(Math.min(x, y, width - 0.01, height - 0.01)).toBeGreaterThanOrEqual(0)
    expect(Math.max(x + width, y + height)).toBeLessThanOrEqual(1.000001)
  })

  fc.assert(property, { seed: 1 })
})

test('a locked crop keeps its proportions', () => {
  const property = fc.property(corners, deltas, deltas, (corner, deltaX, deltaY) => {
    const { width, height } = resizeCrop(CROP, corner, deltaX, deltaY, true)
    expect(width / height).toBeCloseTo(2)
  })

  fc.assert(property, { seed: 1 })
})
