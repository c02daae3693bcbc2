import { act, fireEvent, screen } from '@testing-library/react-native'

import { addGiftRoutes, buildGiftItem, GIFT_ITEMS_PATH } from '../../../dev/inMemoryApi/gifts'
import { createInMemoryApi } from '../../../dev/inMemoryApi/records'
import { fillField, pressButton, renderApp } from '../../../dev/testing/renderApp'

const ITEM_PATH = `${GIFT_ITEMS_PATH}/{item_id}`
const ORDER_PATH = `${GIFT_ITEMS_PATH}/order`
const TWO_ITEMS = [buildGiftItem({ title: 'Rede' }), buildGiftItem({ id: 'gift-2', title: 'Bule' })]

function createApi(items = []) {
  const api = createInMemoryApi()
  addGiftRoutes(api, items)
  return api
}

async function moveUp(title) {
  const handle = await screen.findByLabelText(`Reorder ${title}`)
  await act(async () => fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } }))
}

test('an item shows its shares and the amount received', async () => {
  await renderApp('/gifts', { api: createApi([buildGiftItem({ shares_taken: 3, received_cents: 60_000 })]) })

  expect(await screen.findByRole('button', { name: /Noronha/ })).toHaveTextContent(/10 shares of R\$200R\$600 received/)
})

test('a price typed as 89,90 is sent as 8990', async () => {
  const api = createApi()
  await renderApp('/gift-items/new', { api })

  await fillField('Gift name', 'Pizza')
  await fillField('Price', '89,90')
  await pressButton('Add to the list')

  expect(api.listRequests('post', GIFT_ITEMS_PATH)[0].body).toMatchObject({ unit_price_cents: 8990, shares: 1 })
})

test('an edit sends only the changed fields', async () => {
  const api = createApi([buildGiftItem({ unit_price_cents: 8990 })])
  await renderApp('/gift-items/gift-1', { api })

  await fillField('Gift name', 'Pizza')
  await pressButton('Save')

  expect(api.listRequests('patch', ITEM_PATH)[0].body).toEqual({ title: 'Pizza' })
})

test("the editor shows a share's amount after the server's fee", async () => {
  await renderApp('/gift-items/gift-1', { api: createApi([buildGiftItem({ unit_price_cents: 5000 })]) })

  expect(await screen.findByText('R$48.15')).toBeVisible()
})

test('the share count cannot go below the shares already given', async () => {
  await renderApp('/gift-items/gift-1', { api: createApi([buildGiftItem({ shares_taken: 3 })]) })

  await fillField('Number of shares', '2')
  await pressButton('Save')

  expect(screen.getByText("This can't be fewer than the shares already given.")).toBeVisible()
})

test('an item that has been paid for offers no deletion', async () => {
  await renderApp('/gift-items/gift-1', { api: createApi([buildGiftItem({ shares_taken: 1 })]) })

  await screen.findByRole('button', { name: 'Archive' })

  expect(screen.queryByRole('button', { name: 'Delete gift' })).toBeNull()
})

test('an archived item moves from the list to the archive', async () => {
  await renderApp('/gifts', { api: createApi(TWO_ITEMS) })

  await pressButton(/Rede/)
  await pressButton('Archive')

  expect(await screen.findByRole('button', { name: /Archived/ })).toHaveTextContent(/1 gift/)
  expect(screen.queryByText('Rede')).toBeNull()
})

test('moving an item saves the new order', async () => {
  const api = createApi(TWO_ITEMS)
  await renderApp('/gift-items/order', { api })

  await moveUp('Bule')

  expect(api.listRequests('put', ORDER_PATH)[0].body).toEqual({ ids: ['gift-2', 'gift-1'] })
})

test('a failed move returns to the saved order', async () => {
  const api = createApi(TWO_ITEMS)
  api.fail('put', ORDER_PATH, 500, 'unknown')
  await renderApp('/gift-items/order', { api })

  await moveUp('Bule')

  await screen.findByText(/Something went wrong/)
  expect(screen.getAllByText(/^(Rede|Bule)$/).map((text) => text.props.children)).toEqual(['Rede', 'Bule'])
})

test('at the item limit no other can be created', async () => {
  const items = Array.from({ length: 500 }, (_, index) => buildGiftItem({ id: `gift-${index}`, archived: index > 0 }))
  await renderApp('/gifts', { api: createApi(items) })

  await screen.findByText(/limit of 500 gifts/)

  expect(screen.getByRole('button', { name: 'Create a gift' })).toBeDisabled()
})

test('the assisted-setup list requests no balance and no received gifts', async () => {
  const api = createApi([buildGiftItem({ received_cents: null })])
  await renderApp('/gift-list?section=received', { api })

  await screen.findByText('Noites em Noronha')

  expect(api.requests.filter(({ path }) => /balance|received|payments$/.test(path))).toEqual([])
})

test('the couple is told when guests have no way to pay', async () => {
  const api = createApi(TWO_ITEMS)
  api.respond('get', '/sites/{site_id}/payment-methods', () => [])

  await renderApp('/gifts', { api })

  expect(await screen.findByText(/don't take payments in your site's country/)).toBeVisible()
})
