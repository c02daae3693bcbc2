import { screen, waitFor } from '@testing-library/react-native'

import { createFakeBilling } from '../../../dev/billing/fakeBilling'
import { buildDesign } from '../../../dev/inMemoryApi/layoutRecords'
import { buildSite, createInMemoryApi } from '../../../dev/inMemoryApi/records'
import { pressButton, renderApp } from '../../../dev/testing/renderApp'

const LAYOUT_PATH = '/sites/{site_id}/layout'
const PURCHASES_PATH = '/sites/{site_id}/purchases'
const PREMIUM_URL = '/premium?layoutId=jardim-sky'
const BUY_LABEL = 'Unlock for R$ 149,90'

function createApi() {
  const api = createInMemoryApi()
  api.setRows('/designs', [buildDesign('oliveira', { premium: false }), buildDesign('jardim')])
  api.respond('put', LAYOUT_PATH, () => buildSite())
  acceptPurchases(api)
  return api
}

function acceptPurchases(api) {
  api.respond('post', PURCHASES_PATH, () => {
    api.setRows('/sites', [{ ...buildSite(), has_premium: true, premium_until: '2091-01-10T12:00:00Z' }])
    return {}
  })
}

const listBodies = (api, method, path) => api.listRequests(method, path).map(({ body }) => body)

test('without a store, Purchase leads to support', async () => {
  await renderApp(PREMIUM_URL, { api: createApi(), services: { billing: null } })

  expect(await screen.findByRole('button', { name: 'Contact support' })).toBeVisible()
})

test.each([
  ['cancelled', /Purchase canceled/],
  ['failed', /didn't complete the payment/],
])('a %s purchase is explained and sends nothing', async (outcome, expectedText) => {
  const api = createApi()
  await renderApp(PREMIUM_URL, { api, services: { billing: createFakeBilling(outcome) } })

  await pressButton(BUY_LABEL)

  expect(await screen.findByText(expectedText)).toBeVisible()
  expect(listBodies(api, 'post', PURCHASES_PATH)).toEqual([])
})

test('an unconfirmed purchase is resubmitted after a restart, and its layout applies', async () => {
  const api = createApi()
  api.fail('post', PURCHASES_PATH, 500, 'unknown')
  const app = await renderApp(PREMIUM_URL, { api })
  await pressButton(BUY_LABEL)
  await screen.findByText('Confirming your purchase')

  acceptPurchases(api)
  await app.restart('/layouts')

  await waitFor(() => expect(listBodies(api, 'put', LAYOUT_PATH)).toEqual([{ layout_id: 'jardim-sky' }]))
  const [firstBody, secondBody] = listBodies(api, 'post', PURCHASES_PATH)
  expect(secondBody).toEqual(firstBody)
})

test('a refused purchase is explained', async () => {
  const api = createApi()
  api.fail('post', PURCHASES_PATH, 409, 'purchase_already_used')
  await renderApp(PREMIUM_URL, { api })

  await pressButton(BUY_LABEL)

  expect(await screen.findByText(/already unlocked another site/)).toBeVisible()
})

test('restoring an earlier purchase turns premium on', async () => {
  const billing = createFakeBilling()
  await billing.purchase('premium_12_months')
  await renderApp('/premium', { api: createApi(), services: { billing } })

  await pressButton('Restore purchase')

  expect(await screen.findByText('Every layout is unlocked until January 10, 2091.')).toBeVisible()
})

test('restoring with no purchase says so', async () => {
  await renderApp('/premium', { api: createApi() })

  await pressButton('Restore purchase')

  expect(await screen.findByText(/no active purchase/)).toBeVisible()
})
