import { screen } from '@testing-library/react-native'

import { pressButton, renderAppOnServer } from '../dev/testing/renderApp'
import { createTestFiles } from '../dev/testing/testFiles'
import { getDefaultAlbum, listAlbumPhotos, SAMPLE_PNG } from '../dev/testServer/albums'
import { createPublishedSite } from '../dev/testServer/api'

test('two photos picked offline are queued, and appear in the album after reconnecting', async () => {
  const couple = await createPublishedSite()
  const album = await getDefaultAlbum(couple)
  const files = createTestFiles({ photos: ['a.png', 'b.png'].map((name) => ({ name, bytes: SAMPLE_PNG })) })
  const app = await renderAppOnServer(`/albums/${album.id}`, { account: couple, services: { files } })
  await screen.findByText('Start with your favorites')

  await app.setConnected(false)
  await pressButton('Add photos')

  expect(await screen.findByText('2 photos queued')).toBeVisible()
  expect(await listAlbumPhotos(couple, album.id)).toEqual([])

  await app.setConnected(true)

  expect(await screen.findByRole('button', { name: 'Photo 2 of 2' })).toBeVisible()
  expect(await listAlbumPhotos(couple, album.id)).toMatchObject([{ width: 120 }, { width: 120 }])
})
