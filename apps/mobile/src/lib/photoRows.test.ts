import { ALBUM_STYLES, buildPhotoRows } from './photoRows'

const createPhotos = (count) => Array.from({ length: count }, (_, index) => index)

test.each(ALBUM_STYLES)('the %s style shows every photo once, in order', (style) => {
  const tiles = buildPhotoRows(createPhotos(2000), style, 354).flatMap((row) => row.tiles)

  expect(tiles.map(({ photo }) => photo)).toEqual(createPhotos(2000))
})

test.each([
  [1, [1]],
  [2, [2]],
  [4, [3, 1]],
  [7, [3, 2, 2]],
  [10, [3, 2, 3, 1, 1]],
])('a mosaic of %i photos ends on a full row', (photoCount, tileCounts) => {
  const rows = buildPhotoRows(createPhotos(photoCount), 'mosaic', 354)

  expect(rows.map(({ tiles }) => tiles.length)).toEqual(tileCounts)
})
