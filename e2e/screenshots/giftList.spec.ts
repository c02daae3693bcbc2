import { buildGiftItem, GIFT_ITEMS_PATH } from '../../apps/mobile/dev/inMemoryApi/gifts'
import { createDraftSite, signInWithPassword } from '../../apps/mobile/dev/testServer/api'
import { getText, test } from './fixtures'

test('gift list', async ({ preview, page }) => {
  await preview.open('/gifts', await signInWithPassword())
  await page.getByText('Noites em Noronha').waitFor()
  await preview.capture('gift-list/list')

  await preview.pressButton('gifts.order.title')
  await preview.capture('gift-list/order')
  await preview.pressButton('common.back')

  await page.getByText('Noites em Noronha').first().click()
  await preview.capture('gift-list/editor', 1200)
  await preview.pressButton('gifts.editor.picture')
  await page.getByRole('radio').first().waitFor()
  await preview.capture('gift-list/pictures')
  await preview.pressButton('common.close')
  await preview.pressButton('common.back')

  await page.getByRole('button', { name: getText('gifts.sections.received'), exact: true }).click()
  await preview.capture('gift-list/received')
  await preview.pressButton('gifts.sections.list')
  await preview.goOffline()
  await preview.capture('gift-list/offline')
})

test('gift catalogue', async ({ preview, page }) => {
  await preview.open('/gifts?section=catalog', await signInWithPassword())
  await preview.waitForText('gifts.catalog.priceFrom')
  await preview.capture('gift-list/catalog', 1200)

  await preview.pressButton('gifts.catalog.filters')
  await preview.capture('gift-list/filters')
  await preview.pressButton('common.close')

  await preview.fillField('gifts.catalog.search', 'noronha')
  await page.getByText('Noronha').first().waitFor()
  await preview.capture('gift-list/search')

  await preview.fillField('gifts.catalog.search', 'submarino')
  await preview.waitForText('gifts.catalog.empty.title')
  await preview.capture('gift-list/no-results')
})

test('gift variants', async ({ preview }) => {
  await preview.open('/catalog/boat-trip.in-fernando-de-noronha.small-group', await signInWithPassword())
  await preview.waitForText('gifts.catalog.kinds.destination')
  await preview.capture('gift-list/variants')
})

test('gift list empty', async ({ preview }) => {
  await preview.open('/gifts', await createDraftSite())
  await preview.page.getByLabel(getText('gifts.empty.use').split('{{')[0]).first().waitFor()
  await preview.capture('gift-list/empty', 1000)

  await preview.pressButton('gifts.create')
  await preview.fillField('gifts.editor.price', '8,9,9')
  await preview.pressButton('gifts.add')
  await preview.capture('gift-list/validation')
})

test('gift archive', async ({ preview }) => {
  preview.api.setRows(GIFT_ITEMS_PATH, [buildGiftItem({ archived: true, shares_taken: 2, received_cents: 40_000 })])
  await preview.open('/gift-items/archived', await signInWithPassword())
  await preview.page.getByText('Noites em Noronha').waitFor()
  await preview.capture('gift-list/archived')
})

test('gift list loading', async ({ preview }) => {
  preview.api.stall('get', GIFT_ITEMS_PATH)
  await preview.open('/gifts', await signInWithPassword())
  await preview.waitForText('gifts.sections.list')
  await preview.capture('gift-list/loading')
})

test('gift list error', async ({ preview }) => {
  preview.api.fail('get', GIFT_ITEMS_PATH, 500, 'unknown')
  await preview.open('/gifts', await signInWithPassword())
  await preview.waitForText('common.loadFailed')
  await preview.capture('gift-list/error')
})

test('gift list at its limit, with no payment method', async ({ preview }) => {
  preview.api.setRows(
    GIFT_ITEMS_PATH,
    Array.from({ length: 500 }, (_, index) => buildGiftItem({ id: `gift-${index}` })),
  )
  preview.api.respond('get', '/sites/{site_id}/payment-methods', () => [])
  await preview.open('/gifts', await signInWithPassword())
  await preview.waitForText('gifts.errors.gift_item_limit_reached')
  await preview.capture('gift-list/limit')
})
