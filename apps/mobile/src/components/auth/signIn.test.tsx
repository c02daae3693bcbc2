import { screen } from '@testing-library/react-native'

import { buildSummary, createInMemoryApi } from '../../../dev/inMemoryApi/records'
import { fillField, pressButton, renderApp } from '../../../dev/testing/renderApp'

async function requestCode(api) {
  await renderApp('/', { api, isSignedIn: false })
  await pressButton('Continue with e-mail')
  await fillField('E-mail', ' Ana@Example.com ')
  await pressButton('Send code')
}

test('a code signs a couple in to My Site', async () => {
  const api = createInMemoryApi()
  api.setRecord('/sites/{site_id}/summary', buildSummary())
  await requestCode(api)

  await fillField('Code', '000000')

  expect(await screen.findByRole('switch', { name: 'Published' })).toBeChecked()
})

test('a couple without a site lands on Create Site', async () => {
  await requestCode(createInMemoryApi({ site: null }))

  await fillField('Code', '000000')

  expect(await screen.findByRole('button', { name: 'Create our site' })).toBeVisible()
})

test('a wrong code shows an inline error', async () => {
  await requestCode(createInMemoryApi())

  await fillField('Code', '123456')

  expect(await screen.findByRole('alert')).toHaveTextContent(/That code is wrong/)
})

test('the request and the verification carry the same random nonce', async () => {
  const api = createInMemoryApi()
  await requestCode(api)

  await fillField('Code', '000000')

  const { nonce } = api.listRequests('post', '/auth/code/request')[0].body
  expect(nonce).toMatch(/^[0-9a-f]{32}$/)
  expect(api.listRequests('post', '/auth/code/verify')[0].body.nonce).toBe(nonce)
})
