import { screen } from '@testing-library/react-native'

import { buildAlbum, buildPhotos } from '../../../../dev/inMemoryApi/albumRecords'
import { buildPublicSite, createGuestApi } from '../../../../dev/inMemoryApi/guestSite'
import { pressButton, renderApp } from '../../../../dev/testing/renderApp'

const PUBLIC_PHOTOS_PATH = '/guest/sites/{slug}/albums/{album_id}/photos'

function createApi() {
  const photos = buildPhotos(11)
  const album = { albums: [buildAlbum({ photo_count: 11 })], photos: photos.slice(0, 9) }
  const api = createGuestApi(buildPublicSite({ sections: { album } }))
  api.setRows(PUBLIC_PHOTOS_PATH, photos)
  return api
}

test('a guest opens the whole album from the home screen', async () => {
  await renderApp('/s/ana-e-leo', { api: createApi(), isSignedIn: false })

  await pressButton('See all 11 photos')

  expect(await screen.findByRole('button', { name: 'Photo 11 of 11' })).toBeVisible()
})

test('the viewer opens on the tapped photo before the whole album has loaded', async () => {
  const api = createApi()
  api.stall('get', PUBLIC_PHOTOS_PATH)
  await renderApp('/s/ana-e-leo', { api, isSignedIn: false })

  await pressButton('Photo 3 of 11')

  expect(await screen.findByText('3 / 9')).toBeVisible()
})

test('an album that fails to load offers a retry', async () => {
  const api = createApi()
  api.fail('get', PUBLIC_PHOTOS_PATH, 500, 'unknown')
  await renderApp('/s/ana-e-leo/albums/album-1', { api, isSignedIn: false })

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible()
})
