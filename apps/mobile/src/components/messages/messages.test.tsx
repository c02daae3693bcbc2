import { screen, waitFor } from '@testing-library/react-native'

import { createGuestApi } from '../../../dev/inMemoryApi/guestSite'
import { createInMemoryApi } from '../../../dev/inMemoryApi/records'
import { fillField, pressButton, renderApp } from '../../../dev/testing/renderApp'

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
