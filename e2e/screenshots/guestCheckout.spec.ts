import { createPublishedSite } from '../../apps/mobile/dev/testServer/api'
import {
  addStarterList,
  createHoneymoonItem,
  expirePayment,
  giveGift,
  pressSandboxButton,
  startPayment,
} from '../../apps/mobile/dev/testServer/payments'
import { getText, test } from './fixtures'
import { LANGUAGE } from './settings'

const SITE_FIELDS = { locale: LANGUAGE }

test('guest gift list', async ({ preview, page }) => {
  const couple = await createPublishedSite(SITE_FIELDS)
  await giveGift(couple, (await createHoneymoonItem(couple)).id, { shares_bought: 4 })
  await giveGift(couple, (await createHoneymoonItem(couple, { title: 'Mergulho', shares: 1 })).id)
  await addStarterList(couple, 'new_home')
  await preview.open(`/s/${couple.site.slug}/gifts`)
  await page.getByText('Noites em Noronha').last().waitFor()
  await preview.capture('guest-gifts/list', 1100)
})

test('guest checkout', async ({ preview }) => {
  const couple = await createPublishedSite(SITE_FIELDS)
  const item = await createHoneymoonItem(couple, { shares: 3 })
  await preview.open(`/s/${couple.site.slug}/gifts/${item.id}`)
  await preview.pressButton('guest.checkout.submit')
  await preview.capture('guest-gifts/checkout-invalid', 1250)

  await preview.pressButton('guest.checkout.addShare')
  await preview.fillField('guest.checkout.giverName', 'Davi Rocha')
  await preview.capture('guest-gifts/checkout', 1250)

  await couple.api.patch(`/sites/${couple.site.id}/gift-items/${item.id}`, { unit_price_cents: 22_000 })
  await preview.pressButton('guest.checkout.submit')
  await preview.waitForText('guest.checkout.errors.price_changed')
  await preview.capture('guest-gifts/price-changed', 1250)

  await giveGift(couple, item.id, { shares_bought: 3 })
  await preview.pressButton('guest.checkout.submit')
  await preview.waitForText('guest.checkout.given.body')
  await preview.capture('guest-gifts/given')
})

test('guest pays by Pix', async ({ preview }) => {
  const couple = await createPublishedSite(SITE_FIELDS)
  const fields = { payment_method: 'bank_transfer', shares_bought: 3, giver_email: 'davi@example.com' } as const
  const payment = await startPayment(couple, (await createHoneymoonItem(couple)).id, fields)
  await preview.open(`/s/${couple.site.slug}/gifts/payments/${payment.id}?token=${payment.token}`)
  await preview.waitForText('guest.payment.pix.title')
  await preview.capture('guest-gifts/pix')

  await pressSandboxButton(payment.payment_url ?? '', 'paid')
  await preview.waitForText('guest.payment.paid.title')
  await preview.capture('guest-gifts/paid')
})

test('guest card payment fails', async ({ preview, page }) => {
  const couple = await createPublishedSite(SITE_FIELDS)
  const payment = await startPayment(couple, (await createHoneymoonItem(couple)).id)
  await preview.open(`/s/${couple.site.slug}/gifts/payments/${payment.id}?token=${payment.token}`)
  await preview.waitForText('guest.payment.waiting.title')
  await preview.goOffline()
  await preview.capture('guest-gifts/waiting-offline')

  await page.evaluate(() => dispatchEvent(new Event('online')))
  await pressSandboxButton(payment.payment_url ?? '', 'failed')
  await page.getByRole('button', { name: getText('guest.payment.retry') }).waitFor()
  await preview.capture('guest-gifts/failed')
})

test('guest bank transfer expires', async ({ preview }) => {
  const couple = await createPublishedSite({ ...SITE_FIELDS, country_code: 'MX' })
  const payment = await startPayment(couple, (await createHoneymoonItem(couple)).id, {
    payment_method: 'bank_transfer',
  })
  await preview.open(`/s/${couple.site.slug}/gifts/payments/${payment.id}?token=${payment.token}`)
  await preview.waitForText('guest.payment.transfer.title')
  await preview.capture('guest-gifts/transfer', 1000)

  await expirePayment(payment.id)
  await preview.waitForText('guest.payment.expired.title')
  await preview.capture('guest-gifts/expired')
})

test('guest follows a stale link', async ({ preview }) => {
  const { site } = await createPublishedSite(SITE_FIELDS)
  await preview.open(`/s/${site.slug}/gifts/${site.id}`)
  await preview.waitForText('guest.checkout.notFound.title')
  await preview.capture('guest-gifts/not-found')

  await preview.open(`/s/${site.slug}/gifts/payments/${site.id}?token=0`)
  await preview.waitForText('guest.payment.errors.payment_not_found')
  await preview.capture('guest-gifts/payment-not-found')
})
