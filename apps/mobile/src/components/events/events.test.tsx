import { screen } from '@testing-library/react-native'

import { buildEvent, createInMemoryApi } from '../../../dev/inMemoryApi/records'
import { fillField, pickDateTime, pressButton, renderApp } from '../../../dev/testing/renderApp'

const EVENTS_PATH = '/sites/{site_id}/events'

function createApi(events = []) {
  const api = createInMemoryApi()
  api.setRows(EVENTS_PATH, events)
  return api
}

async function fillNewEvent() {
  await pressButton('Add an event')
  await fillField('Event name', 'Festa')
  await pickDateTime('Start time', '19:30')
  await fillField('Venue', 'Casa Rosada')
  await fillField('Address', 'Rua da Aurora, 12')
}

test("an event's time shows in the site's time zone", async () => {
  await renderApp('/events', { api: createApi([buildEvent({ starts_at: '2090-09-16T20:00:00Z' })]) })

  expect(await screen.findByText(/5:00\sPM/)).toBeVisible()
})

test('a new event shows in the list after saving', async () => {
  await renderApp('/events', { api: createApi() })

  await fillNewEvent()
  await pressButton('Save')

  expect(await screen.findByRole('button', { name: /Casa Rosada/ })).toHaveTextContent(/7:30\sPM/)
})

test('a retry after a failed save repeats the idempotency key', async () => {
  const api = createApi()
  api.fail('post', EVENTS_PATH, 500, 'unknown')
  await renderApp('/events', { api })
  await fillNewEvent()

  await pressButton('Save')
  await pressButton('Try again')

  const [firstKey, secondKey] = api.listRequests('post', EVENTS_PATH).map(({ headers }) => headers['Idempotency-Key'])
  expect(firstKey).toHaveLength(36)
  expect(secondKey).toBe(firstKey)
})

test('an edit sends only the changed fields', async () => {
  const api = createApi([buildEvent()])
  await renderApp('/events/event-1', { api })

  await fillField('Venue', 'Igreja do Carmo')
  await pressButton('Save')

  expect(api.listRequests('patch', `${EVENTS_PATH}/{event_id}`)[0].body).toEqual({ venue: 'Igreja do Carmo' })
})

test('going back keeps typed text when the user declines to discard it', async () => {
  await renderApp('/events', { api: createApi(), services: { confirmAction: async () => false } })
  await fillNewEvent()

  await pressButton('Back')

  expect(screen.getByLabelText('Venue')).toHaveDisplayValue('Casa Rosada')
})

test('without a map the editor falls back to the typed address', async () => {
  await renderApp('/events/new', { api: createApi(), services: { PinMap: null } })

  expect(await screen.findByText(/directions use the address you type/)).toBeVisible()
})

test('at ten events no other can be added', async () => {
  const events = Array.from({ length: 10 }, (_, index) => buildEvent({ id: `event-${index}` }))
  await renderApp('/events', { api: createApi(events) })

  await screen.findByText('Your site has 10 events, which is the limit.')

  expect(screen.getByRole('button', { name: 'Add an event' })).toBeDisabled()
})
