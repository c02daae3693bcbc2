import { screen } from '@testing-library/react-native'
import { t } from 'i18next'

import { buildEvent, createInMemoryApi } from '../../../dev/inMemoryApi/records'
import { fillField, pressButton, renderApp } from '../../../dev/testing/renderApp'

async function signIn() {
  await pressButton('Continue with e-mail')
  await fillField('E-mail', 'ana@example.com')
  await pressButton('Send code')
  await fillField('Code', '000000')
}

async function signInFromEventsLink(api = createInMemoryApi()) {
  api.setRows('/sites/{site_id}/events', [buildEvent()])
  await renderApp('/events', { api, isSignedIn: false })
  await signIn()
}

test('a link to a private screen leads to Welcome while signed out', async () => {
  await renderApp('/support/ticket-1', { isSignedIn: false })

  expect(await screen.findByText(t('auth.welcome.tagline'))).toBeVisible()
})

test('a link to a private screen opens after sign-in', async () => {
  await signInFromEventsLink()

  expect(await screen.findByText(/Capela dos Manguinhos/)).toBeVisible()
})

test('going back from a resumed link leads to My Site', async () => {
  await signInFromEventsLink()
  await screen.findByText(/Capela dos Manguinhos/)

  await pressButton('Back')

  expect(await screen.findByRole('tab', { name: 'My site', selected: true })).toBeVisible()
})

test('a link to an editor leads a user without a site to Create Site', async () => {
  await signInFromEventsLink(createInMemoryApi({ site: null }))

  expect(await screen.findByRole('button', { name: 'Create our site' })).toBeVisible()
})

test('a public link does not open again after sign-in', async () => {
  await renderApp('/guest', { isSignedIn: false })
  await pressButton('Back')

  await signIn()

  expect(await screen.findByRole('tab', { name: 'My site', selected: true })).toBeVisible()
})
