import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { buildEvent, buildSite, buildSummary, createInMemoryApi, TOKENS } from '../../../dev/inMemoryApi/records'
import { fillField, pressButton, renderApp } from '../../../dev/testing/renderApp'

const SUMMARY_PATH = '/sites/{site_id}/summary'

function createApi({ site = buildSite(), summary = buildSummary() } = {}) {
  const api = createInMemoryApi({ site })
  api.setRecord(SUMMARY_PATH, summary)
  return api
}

function waitForStoredText(app, text) {
  return waitFor(() => expect(app.services.userStorage.getItem('REACT_QUERY_OFFLINE_CACHE')).toContain(text))
}

describe('sign-in', () => {
  async function requestCode(api) {
    await renderApp('/', { api, isSignedIn: false })
    await pressButton('Continue with e-mail')
    await fillField('E-mail', ' Ana@Example.com ')
    await pressButton('Send code')
  }

  test('a code signs a couple in to My Site', async () => {
    await requestCode(createApi())

    await fillField('Code', '000000')

    expect(await screen.findByRole('switch', { name: 'Published' })).toBeChecked()
  })

  test('a couple without a site lands on Create Site', async () => {
    await requestCode(createApi({ site: null }))

    await fillField('Code', '000000')

    expect(await screen.findByRole('button', { name: 'Create our site' })).toBeVisible()
  })

  test('a wrong code shows an inline error', async () => {
    await requestCode(createApi())

    await fillField('Code', '123456')

    expect(await screen.findByRole('alert')).toHaveTextContent(/That code is wrong/)
  })

  test('the request and the verification carry the same random nonce', async () => {
    const api = createApi()
    await requestCode(api)

    await fillField('Code', '000000')

    const { nonce } = api.listRequests('post', '/auth/code/request')[0].body
    expect(nonce).toMatch(/^[0-9a-f]{32}$/)
    expect(api.listRequests('post', '/auth/code/verify')[0].body.nonce).toBe(nonce)
  })
})

describe('My Site', () => {
  test('a draft without an event says what blocks publishing', async () => {
    const site = buildSite({ status: 'draft', publish_blockers: ['event_required'] })

    await renderApp('/site', { api: createApi({ site }) })

    expect(await screen.findByRole('button', { name: 'Add your first event' })).toBeVisible()
  })

  test('declining to go offline leaves the site published', async () => {
    const api = createApi()
    await renderApp('/site', { api, services: { confirmAction: async () => false } })

    const publishSwitch = await screen.findByRole('switch', { name: 'Published' })
    await act(async () => fireEvent(publishSwitch, 'valueChange', false))

    expect(api.listRequests('post', '/sites/{site_id}/unpublish')).toEqual([])
  })

  test('a live update shows a new gift total', async () => {
    const api = createApi()
    const app = await renderApp('/site', { api })
    await screen.findByText('R$0')

    api.setRecord(SUMMARY_PATH, buildSummary({ gift_total_cents: 60_050 }))
    await app.emitLiveUpdate('gifts')

    expect(await screen.findByText('R$600.50')).toBeVisible()
  })
})

describe('offline', () => {
  async function restartOffline(url) {
    const api = createApi()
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
    const api = createApi()
    api.fail('patch', '/sites/{site_id}', 503, 'service_unavailable')
    const app = await renderApp('/site-details', { api })
    await fillField('City', 'Olinda')

    await pressButton('Save')

    expect(await screen.findByRole('button', { name: 'Try again', busy: false })).toBeVisible()
    expect(screen.getByLabelText('City')).toHaveDisplayValue('Olinda')
    expect(app.services.secureStorage.getItem('tokens')).toBe(JSON.stringify(TOKENS))
  })
})
