import { screen, waitFor } from '@testing-library/react-native'
import { Settings } from 'luxon'

import { buildUser, createInMemoryApi } from '../../../dev/inMemoryApi/records'
import { fillField, pressButton, renderApp } from '../../../dev/testing/renderApp'

const MESSAGES_PATH = '/tickets/{ticket_id}/messages'
const TICKET = {
  id: 'ticket-1',
  site_id: 'site-1',
  channel: 'chat',
  status: 'answered',
  subject: 'Domínio',
  preview: 'Vou te mostrar.',
  is_unread: false,
  last_message_at: '2027-01-08T15:00:00Z',
  messages: [],
}

function createApi(ticket = TICKET) {
  const api = createInMemoryApi()
  api.setRows('/tickets', [ticket])
  api.setRecord('/support/status', { is_open: true, opens_at: null, closes_at: null, contacts: [] })
  return api
}

beforeEach(() => {
  Settings.now = () => Date.parse('2027-01-10T10:00:00-03:00')
  Settings.defaultZone = 'America/Sao_Paulo'
})

test("the hours come from the device's clock while the server does not answer", async () => {
  const api = createApi()
  api.stall('get', '/support/status')
  await renderApp('/support', { api })

  expect(await screen.findByText('Closed — opens Monday 8:00')).toBeVisible()
})

test('a user in another time zone also sees their own time', async () => {
  Settings.defaultZone = 'America/Mexico_City'
  await renderApp('/support', { api: createApi() })

  expect(await screen.findByText('Your time: Monday 5:00')).toBeVisible()
})

test('opening an unread ticket marks it as read', async () => {
  const api = createApi({ ...TICKET, is_unread: true })
  api.respond('post', '/tickets/{ticket_id}/read', () => api.setRows('/tickets', [TICKET]))
  await renderApp('/support', { api })
  await screen.findByLabelText('Unread')

  await pressButton(/Domínio/)
  await pressButton('Back')

  await waitFor(() => expect(screen.queryByLabelText('Unread')).toBeNull())
})

test('a message that fails to send stays in the field', async () => {
  const api = createApi()
  api.fail('post', MESSAGES_PATH, 500, 'unknown')
  await renderApp('/support/ticket-1', { api })

  await fillField('Write a message', 'Obrigada!')
  await pressButton('Send')

  await screen.findByText(/Something went wrong/)
  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('Obrigada!')
})

test('a sent message leaves the field', async () => {
  const api = createApi()
  api.respond('post', MESSAGES_PATH, () => TICKET)
  await renderApp('/support/ticket-1', { api })

  await fillField('Write a message', 'Obrigada!')
  await pressButton('Send')

  await waitFor(() => expect(screen.getByLabelText('Write a message')).toHaveDisplayValue(''))
})

test('the log of staff edits shows an action that the app does not know', async () => {
  const api = createApi()
  const entry = {
    id: 'entry-1',
    actor_name: 'Paula',
    action: 'menu_added',
    subject: '',
    created_at: TICKET.last_message_at,
  }
  api.setRecord('/sites/{site_id}/assisted-setup', { job: null })
  api.setRows('/sites/{site_id}/staff-actions', [entry])
  await renderApp('/assisted-setup', { api })

  expect(await screen.findByText('Made a change')).toBeVisible()
})

test.each([
  [true, 1],
  [false, 0],
])('with has_finance_permission=%s the console shows %i link to Finance', async (hasPermission, expectedCount) => {
  const api = createInMemoryApi({
    user: buildUser({ role: 'staff', has_finance_permission: hasPermission }),
    site: null,
  })
  api.setRows('/staff/tickets', [])
  api.setRows('/staff/setup-jobs', [])
  await renderApp('/', { api })

  await screen.findByText('All caught up')

  expect(screen.queryAllByRole('button', { name: /Finance/ })).toHaveLength(expectedCount)
})
