import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { ALBUMS_PATH, buildAlbum, buildPhoto, buildPhotos, PHOTOS_PATH } from '../../../dev/inMemoryApi/albumRecords'
import { createInMemoryApi } from '../../../dev/inMemoryApi/records'
import { fillField, pressButton, renderApp } from '../../../dev/testing/renderApp'

const EDIT_PATH = '/sites/{site_id}/photos/{photo_id}/edit'

function createApi(photos = buildPhotos(3), albumFields = {}) {
  const api = createInMemoryApi()
  api.setRows(ALBUMS_PATH, [buildAlbum({ photo_count: photos.length, ...albumFields })], buildAlbum())
  api.setRows(PHOTOS_PATH, photos)
  api.respond('post', `${PHOTOS_PATH}/delete`, () => undefined)
  api.respond('put', `${PHOTOS_PATH}/order`, () => undefined)
  api.respond('put', EDIT_PATH, () => photos[0])
  api.respond('get', '/sites/{site_id}/photos/{photo_id}/filter-thumbnails', () => [
    { filter_id: 'sepia', data_uri: 'data:image/webp;base64,' },
  ])
  return api
}

async function expectRequestBody(api, method, path, body) {
  await waitFor(() => expect(api.listRequests(method, path).map((request) => request.body)).toEqual([body]))
}

async function selectPhotos(firstName, ...otherNames) {
  const firstTile = await screen.findByRole('button', { name: firstName })
  await act(async () => fireEvent(firstTile, 'longPress'))
  for (const name of otherNames) await pressButton(name, 'checkbox')
}

test('a new album is created with the chosen style', async () => {
  const api = createApi([])
  await renderApp('/albums/new', { api })

  await fillField('Album name', 'Ensaio')
  await pressButton(/Story/, 'radio')
  await pressButton('Create album')

  await expectRequestBody(api, 'post', ALBUMS_PATH, { title: 'Ensaio', style: 'story' })
})

test('the story style shows captions', async () => {
  await renderApp('/albums/album-1', { api: createApi([buildPhoto({ caption: 'O pedido' })]) })

  await pressButton('Story')

  expect(await screen.findByText('O pedido')).toBeVisible()
})

test('an album of 2,000 photos mounts only those near the screen', async () => {
  await renderApp('/albums/album-1', { api: createApi(buildPhotos(2000), { style: 'grid' }) })

  expect((await screen.findAllByRole('button', { name: /of 2000/ })).length).toBeLessThan(100)
})

test('the selected photos are deleted together', async () => {
  const api = createApi()
  await renderApp('/albums/album-1', { api })

  await selectPhotos('Photo 1 of 3', 'Photo 3 of 3')
  await pressButton('Delete')

  await expectRequestBody(api, 'post', `${PHOTOS_PATH}/delete`, { ids: ['photo-1', 'photo-3'] })
})

test('a selected photo moves to the start', async () => {
  const api = createApi()
  await renderApp('/albums/album-1', { api })

  await selectPhotos('Photo 3 of 3')
  await pressButton('Move to start')

  await expectRequestBody(api, 'put', `${PHOTOS_PATH}/order`, { ids: ['photo-3', 'photo-1', 'photo-2'] })
})

test('a screen reader reorders a photo without dragging', async () => {
  const api = createApi()
  await renderApp('/albums/album-1/order', { api })

  fireEvent(await screen.findByLabelText('Photo 1 of 3'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  })

  await expectRequestBody(api, 'put', `${PHOTOS_PATH}/order`, { ids: ['photo-2', 'photo-1', 'photo-3'] })
})

test('the photo in the viewer becomes the cover', async () => {
  const api = createApi()
  await renderApp('/albums/album-1', { api })

  await pressButton('Photo 2 of 3')
  await pressButton('Cover')

  await expectRequestBody(api, 'patch', `${ALBUMS_PATH}/{album_id}`, { cover_photo_id: 'photo-2' })
})

test('the editor saves the rotation, the crop and the filter', async () => {
  const api = createApi()
  await renderApp('/albums/album-1/edit/photo-1', { api })

  await pressButton('Rotate')
  await pressButton('1:1', 'radio')
  await pressButton('Filters')
  await pressButton('Sepia', 'radio')
  await pressButton('Save')

  const crop = { x: 0, y: 0.125, width: 1, height: 0.75 }
  await expectRequestBody(api, 'put', EDIT_PATH, { rotation: 90, crop, filter_id: 'sepia' })
})

test('restoring the original saves the neutral edit', async () => {
  const crop = { x: 0, y: 0, width: 1, height: 1 }
  const api = createApi([buildPhoto({ edit: { rotation: 180, crop, filter_id: 'sepia' }, original: buildPhoto() })])
  await renderApp('/albums/album-1/edit/photo-1', { api })

  await pressButton('Restore original')
  await pressButton('Save')

  await expectRequestBody(api, 'put', EDIT_PATH, { rotation: 0, crop, filter_id: 'none' })
})
