import { screen, waitFor } from '@testing-library/react-native'

import { buildSite, buildUser, createInMemoryApi } from '../../../dev/inMemoryApi/records'
import { fillField, pressButton, renderApp } from '../../../dev/testing/renderApp'

const PURGE_AT = '2027-02-09T15:00:00Z'

test('a new name shows on the Account tab', async () => {
  await renderApp('/account')

  await pressButton(/Ana Souza/)
  await fillField('Name', 'Ana Lima')
  await pressButton('Save')

  expect(await screen.findByRole('button', { name: /Ana Lima/ })).toBeVisible()
})

test('choosing a language translates the app', async () => {
  await renderApp('/account')

  await pressButton(/Language/)
  await pressButton('Español', 'radio')

  expect(await screen.findByText('Preferencias')).toBeVisible()
})

test('an active premium shows its end date', async () => {
  await renderApp('/account', {
    api: createInMemoryApi({ site: buildSite({ has_premium: true, premium_until: PURGE_AT }) }),
  })

  expect(await screen.findByText('Until February 9, 2027')).toBeVisible()
})

test('a wrong current password is shown at its field', async () => {
  const api = createInMemoryApi({ user: buildUser({ has_password: true }) })
  api.fail('put', '/me/password', 400, 'password_wrong', 'current_password')
  await renderApp('/profile/password', { api })

  await fillField('Current password', 'wrong-password')
  await fillField('New password', 'new-password')
  await pressButton('Save')

  expect(await screen.findByRole('alert', { name: 'Your current password is wrong.' })).toBeVisible()
})

test('signing out leads to Welcome', async () => {
  await renderApp('/account')

  await pressButton('Sign out')

  expect(await screen.findByRole('button', { name: "I'm a guest" })).toBeVisible()
})

test('a deletion is not requested when its confirmation is declined', async () => {
  const api = createInMemoryApi()
  const { services } = await renderApp('/profile/delete', {
    api,
    services: { confirmAction: jest.fn(async () => false) },
  })

  await pressButton('Delete my account')

  expect(services.confirmAction).toHaveBeenCalledTimes(1)
  expect(api.listRequests('put', '/me/deletion')).toEqual([])
})

test('cancelling a pending deletion removes its notice', async () => {
  const api = createInMemoryApi({ user: buildUser({ purge_at: PURGE_AT }) })
  api.respond('delete', '/me/deletion', () => {
    api.setRecord('/me', buildUser())
    return buildUser()
  })
  await renderApp('/account', { api })
  await screen.findByText('Your account will be deleted on February 9, 2027')

  await pressButton('Keep my account')

  await waitFor(() => expect(screen.queryByText(/will be deleted/)).toBeNull())
})

test('a user without a site whose deletion is pending starts at their account', async () => {
  await renderApp('/', { api: createInMemoryApi({ user: buildUser({ purge_at: PURGE_AT }), site: null }) })

  expect(await screen.findByRole('button', { name: 'Keep my account' })).toBeVisible()
})

test('a couple cannot open the Staff Console', async () => {
  await renderApp('/staff')

  expect(await screen.findByRole('tab', { name: 'My site' })).toBeVisible()
})
