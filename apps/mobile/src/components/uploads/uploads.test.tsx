import { act, screen, waitFor } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { getRetryDelayMs } from '@/lib/uploadQueue'

import {
  ALBUMS_PATH,
  buildAlbum,
  buildPhoto,
  buildUploadedImage,
  PHOTOS_PATH,
} from '../../../dev/inMemoryApi/albumRecords'
import { createInMemoryApi } from '../../../dev/inMemoryApi/records'
import { createZip, escapeAsLatin1 } from '../../../dev/instagramExport'
import { pressButton, renderApp } from '../../../dev/testing/renderApp'
import { createTestFiles } from '../../../dev/testing/testFiles'

const PHOTO = { name: 'praia.jpg', bytes: 'pixels' }

async function openAlbum({ photos = [PHOTO], documents, photoCount = 0, url = '/albums/album-1' } = {}) {
  const api = createInMemoryApi()
  api.setRows(ALBUMS_PATH, [buildAlbum({ photo_count: photoCount })])
  api.setRows(PHOTOS_PATH, [], buildPhoto())
  api.respond('post', '/media', buildUploadedImage)
  const files = createTestFiles({ photos, documents })
  const app = await renderApp(url, { api, services: { files } })
  await screen.findByText('Start with your favorites')
  return { api, app, files }
}

async function queueOffline(app) {
  await app.setConnected(false)
  await pressButton('Add photos')
  await screen.findByText('1 photo queued')
}

test('an uploaded photo appears in the album', async () => {
  await openAlbum()

  await pressButton('Add photos')

  expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeVisible()
})

test('an uploaded photo leaves no copy on the phone', async () => {
  const { files } = await openAlbum()

  await pressButton('Add photos')
  await screen.findByRole('button', { name: 'Photo 1 of 1' })

  expect(files.listFiles('uploads')).toEqual([])
})

test('the first photos can be picked from the album list', async () => {
  const { api } = await openAlbum({ url: '/albums' })

  await pressButton('Choose from library')

  await waitFor(() => expect(api.listRequests('post', PHOTOS_PATH)).toHaveLength(1))
})

test('the queue survives a restart', async () => {
  const { app } = await openAlbum()
  await queueOffline(app)

  await app.restart()
  await app.setConnected(true)

  expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeVisible()
})

test('the background task sends the queue with no screen mounted', async () => {
  const { api, app } = await openAlbum()
  await queueOffline(app)
  screen.unmount()
  await app.setConnected(true)

  await act(app.services.scheduleBackgroundTask.mock.calls[0][0])

  expect(api.listRequests('post', PHOTOS_PATH)).toHaveLength(1)
})

test('a failed upload is retried by itself with the same upload id', async () => {
  const { api } = await openAlbum()
  api.fail('post', '/media', 500, 'unknown')
  await pressButton('Add photos')
  await screen.findByText(/We'll try again shortly/)

  api.respond('post', '/media', buildUploadedImage)

  await screen.findByRole('button', { name: 'Photo 1 of 1' })
  const uploadIds = api.listRequests('post', '/media').map(({ body }) => body.get('upload_id'))
  expect(new Set(uploadIds)).toEqual(new Set([expect.stringMatching(/^.{36}$/)]))
})

test('the delay between retries doubles, up to five minutes', () => {
  expect([1, 2, 3, 20].map(getRetryDelayMs)).toEqual([2000, 4000, 8000, 300_000])
})

test.each([
  [413, 'file_too_large', 'praia.jpg: The file is larger than 20 MB.'],
  [415, 'file_damaged', 'praia.jpg: The file is incomplete or damaged.'],
])('a %i drops the photo and names the file and the cause', async (status, code, message) => {
  const { api, files } = await openAlbum()
  api.fail('post', '/media', status, code)

  await pressButton('Add photos')

  expect(await screen.findByText(message)).toBeVisible()
  expect(files.listFiles('uploads')).toEqual([])
})

test('a photo refused by a full site is added on request, without sending its file again', async () => {
  const { api } = await openAlbum()
  api.fail('post', PHOTOS_PATH, 409, 'photo_limit_reached')
  await pressButton('Add photos')
  await screen.findByText(/reached its limit of 2,000 photos/)

  api.setRows(PHOTOS_PATH, [], buildPhoto())
  await pressButton('Try now')

  await screen.findByRole('button', { name: 'Photo 1 of 1' })
  expect(api.listRequests('post', '/media')).toHaveLength(1)
})

test('a full site says so instead of opening the library', async () => {
  await openAlbum({ photoCount: 2000 })

  await pressButton('Add photos')

  expect(await screen.findByText(/reached its limit of 2,000 photos/)).toBeVisible()
})

test('a canceled upload leaves no copy on the phone', async () => {
  const { app, files } = await openAlbum()
  await queueOffline(app)

  await pressButton('Cancel uploading praia.jpg')

  expect(files.listFiles('uploads')).toEqual([])
})

test('denied photo access links to the settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue()
  await openAlbum({ photos: 'denied' })

  await pressButton('Add photos')
  await pressButton('Open settings')

  expect(openSettings).toHaveBeenCalled()
})

test('only the chosen Instagram photo is sent, with its caption and source', async () => {
  const posts = [{ media: [{ uri: 'media/posts/a.jpg', title: escapeAsLatin1('São João') }] }]
  const bytes = createZip({
    'media/posts/a.jpg': 'a',
    'media/posts/b.jpg': 'b',
    'content/posts_1.json': JSON.stringify(posts),
  })
  const { api } = await openAlbum({ documents: [{ name: 'instagram.zip', bytes }] })

  await pressButton('Import from Instagram')
  await pressButton('Choose the ZIP file')
  await pressButton(/São João/, 'checkbox')
  await pressButton('Import 1 photo')

  await waitFor(() =>
    expect(api.listRequests('post', PHOTOS_PATH).map(({ body }) => body)).toEqual([
      { media_id: 'media-1', caption: 'São João', source: 'instagram' },
    ]),
  )
})

test('a corrupt ZIP is explained', async () => {
  await openAlbum({ documents: [{ name: 'instagram.zip', bytes: 'PK broken' }] })

  await pressButton('Import from Instagram')
  await pressButton('Choose the ZIP file')

  expect(await screen.findByText(/it isn't a ZIP, or it's incomplete/)).toBeVisible()
})
