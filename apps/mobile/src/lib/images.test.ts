import { selectRenditionUrl } from './images'

const IMAGE = { url: 'full', renditions: [320, 640].map((width) => ({ width, url: `w${width}` })) }

test.each([
  [320, 'w320'],
  [321, 'w640'],
  [3000, 'w640'],
])('a width of %i pixels loads %s', (pixelWidth, expectedUrl) => {
  expect(selectRenditionUrl(IMAGE, pixelWidth)).toBe(expectedUrl)
})

test('an image without renditions loads in full', () => {
  expect(selectRenditionUrl({ ...IMAGE, renditions: [] }, 320)).toBe('full')
})
