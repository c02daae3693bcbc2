import { screen } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { buildGuest, buildMailing, createGuestListApi } from '../../../dev/inMemoryApi/guestRecords'
import { buildSite, createInMemoryApi } from '../../../dev/inMemoryApi/records'
import { pressButton, renderApp } from '../../../dev/testing/renderApp'

const MAILINGS_PATH = '/sites/{site_id}/mailings'
const MESSAGE_PATH = '/sites/{site_id}/guests/{guest_id}/whatsapp-message'
const DELIVERY_PATH = '/sites/{site_id}/whatsapp-deliveries/{delivery_id}'
const QUEUE_URL = '/guests/whatsapp?guestIds=olga,rui'
const GUESTS = [
  buildGuest({ id: 'ivo', name: 'Ivo Reis', email: 'ivo@example.com', invited_at: '2027-01-01T12:00:00Z' }),
  buildGuest({ id: 'olga', name: 'Olga Prado', email: 'olga@example.com', phone: '+5521998765432' }),
  buildGuest({ id: 'rui', name: 'Rui Teles', phone: '+5511912345678' }),
]

function createApi() {
  const api = createGuestListApi(GUESTS)
  api.respond('get', MESSAGE_PATH, ({ path }) => ({ text: 'Olá!', url: `https://wa.me/${path.split('/').at(-2)}` }))
  api.respond('post', MESSAGE_PATH, () => ({ id: 'delivery-1' }))
  api.respond('delete', DELIVERY_PATH, () => undefined)
  return api
}

beforeEach(() => jest.spyOn(Linking, 'openURL').mockResolvedValue(true))

test('by default the invitation goes to those who have not had it', async () => {
  const api = createApi()
  await renderApp('/guests/send', { api })

  await pressButton('Send by e-mail (1)')

  expect(api.listRequests('post', MAILINGS_PATH)[0].body.guest_ids).toEqual(['olga', 'rui'])
})

test('nothing is sent when the couple declines the confirmation', async () => {
  const api = createApi()
  await renderApp('/guests/send', { api, services: { confirmAction: async () => false } })

  await pressButton('Send by e-mail (1)')

  expect(api.listRequests('post', MAILINGS_PATH)).toEqual([])
})

test('recipients without an e-mail or a phone are counted before sending', async () => {
  await renderApp('/guests/send', { api: createGuestListApi([...GUESTS, buildGuest()]) })

  expect(await screen.findByText(/1 guest can’t be reached/)).toBeVisible()
})

test('a draft is asked to publish first', async () => {
  const api = createGuestListApi(GUESTS, createInMemoryApi({ site: buildSite({ status: 'draft' }) }))
  await renderApp('/guests/send', { api })

  expect(await screen.findByText('Publish the site first')).toBeVisible()
})

test('the skipped list leads into the WhatsApp queue', async () => {
  const api = createApi()
  const unsent = [{ guest_id: 'rui', guest_name: 'Rui Teles', status: 'skipped', skip_reason: 'no_email' }]
  api.setRows(MAILINGS_PATH, [buildMailing({ unsent })])
  await renderApp('/guests/mailings/mailing-1', { api })

  await pressButton('Send on WhatsApp (1)')

  expect(await screen.findByText('(11) 91234-5678')).toBeVisible()
})

test("the queue opens a guest's message", async () => {
  await renderApp(QUEUE_URL, { api: createApi() })

  await pressButton('Open in WhatsApp')

  expect(Linking.openURL).toHaveBeenLastCalledWith('https://wa.me/olga')
})

test('the queue moves to the next guest after opening a message', async () => {
  await renderApp(QUEUE_URL, { api: createApi() })

  await pressButton('Open in WhatsApp')

  expect(await screen.findByText('Rui Teles')).toBeVisible()
})

test('undo deletes the delivery', async () => {
  const api = createApi()
  await renderApp(QUEUE_URL, { api })
  await pressButton('Open in WhatsApp')

  await pressButton('Undo')

  expect(api.listRequests('delete', DELIVERY_PATH)).toHaveLength(1)
})

test('undo returns to the previous guest', async () => {
  await renderApp(QUEUE_URL, { api: createApi() })
  await pressButton('Open in WhatsApp')

  await pressButton('Undo')

  expect(await screen.findByText('Olga Prado')).toBeVisible()
})

test('a failure to record the delivery keeps the queue on the same guest', async () => {
  const api = createApi()
  api.fail('post', MESSAGE_PATH, 500, 'unknown')
  await renderApp(QUEUE_URL, { api })

  await pressButton('Open in WhatsApp')

  expect(await screen.findByText('Invitation · 1 of 2')).toBeVisible()
})
