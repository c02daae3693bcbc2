import { screen } from '@testing-library/react-native'
import { getAdapter } from 'axios'
import { t } from 'i18next'

import { fillField, pressButton, renderAppOnServer } from '../dev/testing/renderApp'
import { createDraftSite, createPublishedSite } from '../dev/testServer/api'
import { FaultProxy, FAULTS } from '../dev/testServer/FaultProxy'

let proxy

beforeEach(async () => {
  proxy = new FaultProxy()
  await proxy.listen()
})

afterEach(() => proxy.close())

/** Returns services that reach the server through the proxy. `fault` starts with the first POST to `pathSuffix`. */
function createFaultyServices(fault, pathSuffix) {
  let hasFaultStarted = false
  function httpAdapter(config) {
    if (!hasFaultStarted && config.method === 'post' && config.url.endsWith(pathSuffix)) {
      hasFaultStarted = true
      proxy.startFault(fault)
    }
    return getAdapter('http')(config)
  }
  return { apiOrigin: proxy.origin, httpAdapter, openSocket: () => ({ close: () => {} }) }
}

async function saveEventDuringFault(fault) {
  const couple = await createDraftSite()
  await renderAppOnServer('/events', { account: couple, services: createFaultyServices(fault, '/events') })
  await pressButton('Create the first event')
  await fillField('Event name', 'Festa')
  await fillField('Venue', 'Casa Rosada')
  await fillField('Address', 'Rua da Aurora, 12')
  await pressButton('Save')
  await screen.findByText(t('common.errors.offline'))
  return couple
}

async function listEventNames({ api, site }) {
  return (await api.get(`/sites/${site.id}/events`)).data.results.map(({ name }) => name)
}

describe.each(FAULTS)('a %s', (fault) => {
  test('during a token refresh keeps the user signed in', async () => {
    const couple = await createPublishedSite()
    const account = { ...couple, tokens: { ...couple.tokens, access: 'expired' } }
    await renderAppOnServer('/events', { account, services: createFaultyServices(fault, '/auth/refresh') })
    await screen.findByText(t('common.offline.message'))

    await proxy.endFault()

    expect(await screen.findByText(/Capela dos Manguinhos/)).toBeVisible()
  })

  test('during a save keeps the typed form', async () => {
    await saveEventDuringFault(fault)

    expect(screen.getByLabelText('Venue')).toHaveDisplayValue('Casa Rosada')
  })

  test('during a save stops the spinner', async () => {
    await saveEventDuringFault(fault)

    expect(await screen.findByRole('button', { name: 'Try again', busy: false })).toBeVisible()
  })

  test('followed by a retry creates one event', async () => {
    const couple = await saveEventDuringFault(fault)
    await proxy.endFault()

    await pressButton('Try again')

    await screen.findByRole('button', { name: /Casa Rosada/ })
    expect(await listEventNames(couple)).toEqual(['Festa'])
  })
})

test('a form edited after a lost response reports the saved attempt instead of creating another', async () => {
  const couple = await saveEventDuringFault('lost response')
  await proxy.endFault()
  await fillField('Event name', 'Recepção')

  await pressButton('Try again')

  await screen.findByText(t('common.errors.idempotency_key_reused'))
  expect(await listEventNames(couple)).toEqual(['Festa'])
})
