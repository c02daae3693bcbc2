import { screen, waitFor } from '@testing-library/react-native'

import { buildEvent, createInMemoryApi, TOKENS } from '../../../dev/inMemoryApi/records'
import { fillField, pressButton, renderApp } from '../../../dev/testing/renderApp'

function waitForStoredText(app, text) {
  return waitFor(() => expect(app.services.userStorage.getItem('REACT_QUERY_OFFLINE_CACHE')).toContain(text))
}

async function restartOffline(url) {
  const api = createInMemoryApi()
  api.setRows('/sites/{site_id}/events', [buildEvent()])
  const app = await renderApp('/site', { api })
  await waitForStoredText(app, 'Capela dos Manguinhos')
  await app.setConnected(false)
  await app.restart(url)
  return app
}

test('a screen that was never visited opens from the cache, under the banner', async () => {
  await restartOffline('/events')

  expect(await screen.findByText(/Capela dos Manguinhos/)).toBeVisible()
  expect(screen.getByText('Offline')).toBeVisible()
})

test('cached screens are read-only', async () => {
  await restartOffline('/events/event-1')

  expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled()
})

test('an outage of the server keeps the typed form and the session', async () => {
  const api = createInMemoryApi()
  api.fail('patch', '/sites/{site_id}', 503, 'service_unavailable')
  const app = await renderApp('/site-details', { api })
  await fillField('City', 'Olinda')

  await pressButton('Save')

  expect(await screen.findByRole('button', { name: 'Try again', busy: false })).toBeVisible()
  expect(screen.getByLabelText('City')).toHaveDisplayValue('Olinda')
  expect(app.services.secureStorage.getItem('tokens')).toBe(JSON.stringify(TOKENS))
})
