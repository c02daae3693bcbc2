import { findReducedWidth } from './photoLimits'

test('a 48-megapixel photo under 20 MB is sent as it is', () => {
  expect(findReducedWidth({ width: 8064, height: 6048, sizeBytes: 15_000_000 })).toBeNull()
})

test('a 200-megapixel portrait shrinks to a height of 4096 pixels', () => {
  expect(findReducedWidth({ width: 12_240, height: 16_320, sizeBytes: 19_000_000 })).toBe(3072)
})

test('a large file with few pixels is encoded again at its own width', () => {
  expect(findReducedWidth({ width: 4000, height: 3000, sizeBytes: 30_000_000 })).toBe(4000)
})
