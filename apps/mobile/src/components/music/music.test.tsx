import { screen } from '@testing-library/react-native'

import { buildPublicSite, createGuestApi } from '../../../dev/inMemoryApi/guestSite'
import { createInMemoryApi } from '../../../dev/inMemoryApi/records'
import { pressButton, renderApp } from '../../../dev/testing/renderApp'
import { createTestFiles } from '../../../dev/testing/testFiles'

const TRACKS_PATH = '/sites/{site_id}/tracks'

async function importAudio(api) {
  api.setRows(TRACKS_PATH, [])
  const files = createTestFiles({ documents: [{ name: 'faixa-01.mp3', bytes: new Uint8Array(8) }] })
  await renderApp('/music', { api, services: { files } })
  await pressButton('Upload audio files')
}

test('an uploaded file takes its title and artist from its tags', async () => {
  const api = createInMemoryApi()
  api.respond('post', '/media', () => ({ id: 'media-1', title: 'Carinhoso', artist: 'Pixinguinha' }))

  await importAudio(api)

  expect(await screen.findByRole('button', { name: /Pixinguinha/ })).toHaveTextContent(/Carinhoso/)
})

test('a refused file is named', async () => {
  const api = createInMemoryApi()
  api.fail('post', '/media', 415, 'file_type_unsupported')

  await importAudio(api)

  expect(await screen.findByText('faixa-01.mp3')).toBeVisible()
})

test("the guest's player keeps playing on another screen", async () => {
  const track = { id: 'track-1', title: 'Carinhoso', artist: '', stream_url: '', audio_url: '/media/a.mp3' }
  const sections = { music: { items: [track], autoplay: true }, messages: { items: [], has_more: false } }
  await renderApp('/s/ana-e-leo', { api: createGuestApi(buildPublicSite({ sections })), isSignedIn: false })

  await pressButton('Leave a message')

  await screen.findByLabelText('Your message')
  expect(screen.getByRole('button', { name: 'Pause music' })).toBeVisible()
})
