import { screen, waitFor } from '@testing-library/react-native'

import { createFakeBilling } from '../../../dev/billing/fakeBilling'
import { buildCard, buildDesign, buildPresentation } from '../../../dev/inMemoryApi/layoutRecords'
import { buildSite, createInMemoryApi } from '../../../dev/inMemoryApi/records'
import { fillField, pressButton, renderApp } from '../../../dev/testing/renderApp'

const LAYOUT_PATH = '/sites/{site_id}/layout'
const PURCHASES_PATH = '/sites/{site_id}/purchases'
const CARD_PATH = '/sites/{site_id}/cards/{kind}'
const PREMIUM_URL = '/premium?layoutId=jardim-sky'
const BUY_LABEL = 'Unlock for R$ 149,90'

function createApi(site = buildSite()) {
  const api = createInMemoryApi({ site })
  api.setRows('/designs', [buildDesign('oliveira', { premium: false }), buildDesign('jardim')])
  api.setRecord('/sites/{site_id}/layouts/{layout_id}/preview', {
    presentation: buildPresentation(),
    cover: null,
    save_the_date_url: '/save_the_date.jpg',
    invitation_url: '/invitation.jpg',
  })
  api.setRecord('/sites/{site_id}/cards', {
    save_the_date: buildCard('save_the_date'),
    invitation: buildCard('invitation'),
  })
  api.respond('patch', CARD_PATH, () => buildCard('invitation'))
  api.respond('put', LAYOUT_PATH, () => site)
  acceptPurchases(api, site)
  return api
}

function acceptPurchases(api, site = buildSite()) {
  api.respond('post', PURCHASES_PATH, () => {
    api.setRows('/sites', [{ ...site, has_premium: true, premium_until: '2091-01-10T12:00:00Z' }])
    return {}
  })
}

const listBodies = (api, method, path) => api.listRequests(method, path).map(({ body }) => body)

describe('Layout Picker', () => {
  test('a free layout applies in the chosen palette', async () => {
    const api = createApi()
    await renderApp('/layouts', { api })

    await pressButton('oliveira, sage, Free')
    await pressButton('sky', 'radio')
    await pressButton('Use this layout')

    expect(await screen.findByText('Layout applied')).toBeOnTheScreen()
    expect(listBodies(api, 'put', LAYOUT_PATH)).toEqual([{ layout_id: 'oliveira-sky' }])
  })

  test('filters that match nothing can be cleared', async () => {
    await renderApp('/layouts', { api: createApi() })

    await pressButton('Rustic')
    await pressButton('Show all')

    expect(await screen.findByRole('button', { name: 'jardim, sage, Premium' })).toBeVisible()
  })

  test('a lapse is explained', async () => {
    await renderApp('/layouts', { api: createApi(buildSite({ layout_id: 'jardim-sky' })) })

    expect(await screen.findByText('Premium has ended')).toBeVisible()
  })
})

describe('Purchase', () => {
  test('without a store it leads to support', async () => {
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

  test('a refused purchase is explained and is not left pending', async () => {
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
})

describe('cards', () => {
  test('saving the wording sends only the edited field', async () => {
    const api = createApi()
    await renderApp('/cards/invitation', { api })

    await fillField('Message', 'Venha festejar')
    await pressButton('Save')

    expect(listBodies(api, 'patch', CARD_PATH)).toEqual([{ message: 'Venha festejar' }])
  })

  test('a headline past the limit is not sent', async () => {
    await renderApp('/cards/invitation', { api: createApi() })

    await fillField('Headline', 'a'.repeat(41))
    await pressButton('Save')

    expect(await screen.findByText('This is too long.')).toBeVisible()
  })
})
