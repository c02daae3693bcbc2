import { test } from '@playwright/test'

import { createPublishedSite } from '../../apps/mobile/dev/testServer/api'
import {
  addStarterList,
  createHoneymoonItem,
  expirePayment,
  giveGift,
  pressSandboxButton,
  startPayment,
} from '../../apps/mobile/dev/testServer/payments'
import { signInAsFinanceStaff } from '../../apps/mobile/dev/testServer/staff'
import { captureScreen, getText } from './fixtures'
import { LANGUAGE } from './settings'

test('web gift list', async ({ page }) => {
  const couple = await createPublishedSite({ locale: LANGUAGE })
  const item = await createHoneymoonItem(couple)
  await giveGift(couple, item.id, { shares_bought: 4 })
  await addStarterList(couple, 'new_home')

  await page.goto(`${couple.site.url}/gifts`)
  await captureScreen(page, 'web-gifts/list', 1100)
  await page.goto(`${couple.site.url}/gifts/${item.id}`)
  await captureScreen(page, 'web-gifts/checkout', 1100)
  await page.goto(`${couple.site.url}/gifts/${couple.site.id}`)
  await captureScreen(page, 'web-gifts/not-found')

  await page.setViewportSize({ width: 1200, height: 1100 })
  await page.goto(`${couple.site.url}/gifts`)
  await captureScreen(page, 'web-gifts/desktop')
})

test('web payment states', async ({ page }) => {
  const couple = await createPublishedSite({ locale: LANGUAGE })
  const item = await createHoneymoonItem(couple, { shares: 3 })
  async function capturePayment({ id, token }: { id: string; token: string }, name: string, height?: number) {
    await page.goto(`${couple.site.url}/gifts/payments/${id}?token=${token}`)
    await captureScreen(page, `web-gifts/payment-${name}`, height)
  }

  const transfer = await startPayment(couple, item.id, { payment_method: 'bank_transfer' })
  await capturePayment(transfer, 'pix', 1200)
  await expirePayment(transfer.id)
  await capturePayment(transfer, 'expired')

  const cardPayment = await startPayment(couple, item.id)
  await capturePayment(cardPayment, 'waiting')
  await pressSandboxButton(cardPayment.payment_url ?? '', 'failed')
  await capturePayment(cardPayment, 'failed')

  await page.goto(`${couple.site.url}/gifts/${item.id}`)
  await page.getByLabel(getText('guest.checkout.giverName')).fill('Davi Rocha')
  await couple.api.patch(`/sites/${couple.site.id}/gift-items/${item.id}`, { unit_price_cents: 22_000 })
  await page.getByRole('button', { name: getText('guest.checkout.submit') }).click()
  await captureScreen(page, 'web-gifts/checkout-price-changed')

  await capturePayment(await giveGift(couple, item.id, { shares_bought: 3, giver_email: 'davi@example.com' }), 'paid')
  await page.goto(`${couple.site.url}/gifts/${item.id}`)
  await captureScreen(page, 'web-gifts/checkout-given')
})

test('web bank transfer in Mexico', async ({ page }) => {
  const couple = await createPublishedSite({
    locale: LANGUAGE,
    country_code: 'MX',
    city: 'Oaxaca',
    time_zone: 'America/Mexico_City',
  })
  const item = await createHoneymoonItem(couple, { title: 'Noches en Tulum', unit_price_cents: 150_000 })
  const payment = await startPayment(couple, item.id, { payment_method: 'bank_transfer' })

  await page.goto(`${couple.site.url}/gifts/payments/${payment.id}?token=${payment.token}`)
  await captureScreen(page, 'web-gifts/payment-transfer', 1000)
})

test('web refunded payment and closed checkout', async ({ page }) => {
  const couple = await createPublishedSite({ locale: LANGUAGE })
  const item = await createHoneymoonItem(couple)
  const { id, token } = await giveGift(couple, item.id)
  await couple.api.post(`/sites/${couple.site.id}/received-gifts/${id}/refund`)
  const { api: financeApi } = await signInAsFinanceStaff()
  const { data: refunds } = await financeApi.get('/finance/refunds')
  const refund = refunds.results.find((row: { payment: { id: string } }) => row.payment.id === id)
  await financeApi.post(`/finance/refunds/${refund.id}/complete`)
  await page.goto(`${couple.site.url}/gifts/payments/${id}?token=${token}`)
  await captureScreen(page, 'web-gifts/payment-refunded')

  await couple.api.put('/me/deletion')
  await page.goto(`${couple.site.url}/gifts/${item.id}`)
  await captureScreen(page, 'web-gifts/checkout-closed')
})
