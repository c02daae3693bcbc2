import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { buildPublicSite, createGuestApi } from '../../../dev/inMemoryApi/guestSite'
import { createInMemoryApi } from '../../../dev/inMemoryApi/records'
import { fillField, pressButton, renderApp } from '../../../dev/testing/renderApp'
import { createTestFiles } from '../../../dev/testing/testFiles'

describe('tips', () => {
  const TIPS_PATH = '/sites/{site_id}/tips'
  const buildTip = (title) => ({ id: title, title, body_html: '<p>Texto</p>', order: 0 })

  test("rich text is saved without the editor's wrapper", async () => {
    const api = createInMemoryApi()
    api.setRows(TIPS_PATH, [])
    await renderApp('/tips/new?title=Traje', { api })

    const editor = await screen.findByLabelText('Text')
    await act(async () =>
      fireEvent(editor, 'changeHtml', { nativeEvent: { value: '<html><p><b>Fino</b></p></html>' } }),
    )
    await pressButton('Save')

    expect(api.listRequests('post', TIPS_PATH)[0].body).toEqual({ title: 'Traje', body_html: '<p><b>Fino</b></p>' })
  })

  test('a screen reader can reorder them', async () => {
    const api = createInMemoryApi()
    api.setRows(TIPS_PATH, ['A', 'B', 'C'].map(buildTip))
    api.respond('put', `${TIPS_PATH}/order`, () => undefined)
    await renderApp('/tips', { api })

    const handle = await screen.findByLabelText('Reorder C')
    await act(async () => fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } }))

    expect(api.listRequests('put', `${TIPS_PATH}/order`)[0].body).toEqual({ ids: ['A', 'C', 'B'] })
  })
})

test('checking a domain says which record is missing', async () => {
  const api = createInMemoryApi()
  const records = [
    { type: 'CNAME', name: 'www.anaeleo.example', value: 'example.com' },
    { type: 'TXT', name: '_convidalia.www.anaeleo.example', value: 'token' },
  ]
  api.setRecord('/sites/{site_id}/domain', {
    domain: 'www.anaeleo.example',
    status: 'pending',
    records,
    server_address: '',
  })
  api.respond('post', '/sites/{site_id}/domain/check', () => ({ missing_record_types: ['TXT'] }))
  await renderApp('/address', { api })

  await pressButton('Check now')

  const badges = await screen.findAllByText(/^(Found|Not found yet)$/)
  expect(badges.map((badge) => badge.props.children)).toEqual(['Found', 'Not found yet'])
})

describe('music', () => {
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
})

describe('messages', () => {
  const MESSAGES_PATH = '/sites/{site_id}/messages'
  const MESSAGE = {
    id: 'message-1',
    author: 'Tia Lúcia',
    body: 'Viva!',
    approved: false,
    is_read: false,
    created_at: '2027-01-05T12:00:00Z',
  }

  function createApi() {
    const api = createInMemoryApi()
    api.setRows(MESSAGES_PATH, [MESSAGE])
    api.respond('post', `${MESSAGES_PATH}/read`, () => undefined)
    return api
  }

  test('opening the inbox marks its messages as read', async () => {
    const api = createApi()

    await renderApp('/messages', { api })

    await waitFor(() =>
      expect(api.listRequests('post', `${MESSAGES_PATH}/read`)[0]?.body).toEqual({ ids: ['message-1'] }),
    )
  })

  test('a tapped notification opens the inbox', async () => {
    const app = await renderApp('/site-details', { api: createApi() })
    await screen.findByLabelText('City')

    await app.emitPush({ type: 'message', wasOpened: true })

    expect(await screen.findByText('Viva!')).toBeVisible()
  })

  test('a guest is told that their message waits for approval', async () => {
    const api = createGuestApi()
    api.respond('post', '/guest/messages', ({ body }) => ({ id: 'message-1', ...body }))
    await renderApp('/s/ana-e-leo/messages/new', { api, isSignedIn: false })

    await fillField('Your name', 'Rui')
    await fillField('Your message', 'Viva!')
    await pressButton('Send message')

    expect(await screen.findByText(/waiting for approval/)).toBeVisible()
  })
})
