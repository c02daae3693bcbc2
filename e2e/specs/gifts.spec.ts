import { expect, type Page, test } from '@playwright/test'

import { createPublishedSite, type TestCouple } from '../../apps/mobile/dev/testServer/api'
import {
  createHoneymoonItem,
  fetchSharesTaken,
  pressSandboxButton,
  startPayment,
} from '../../apps/mobile/dev/testServer/payments'
import { expectNoAxeViolations } from '../support/guestSite'

let couple: TestCouple
let itemId: string

test.beforeEach(async () => {
  couple = await createPublishedSite()
  itemId = (await createHoneymoonItem(couple)).id
})

async function checkOutThreeShares(page: Page, methodName: string): Promise<void> {
  await page.goto(`${couple.site.url}/gifts`)
  await page.getByRole('link', { name: 'Presentear Noites em Noronha' }).click()
  await page.getByLabel('Quantas cotas?').selectOption('3')
  await page.getByLabel('Seu nome').fill('Davi Rocha')
  await page.getByRole('radio', { name: methodName }).check()
  await page.getByRole('button', { name: 'Ir para o pagamento' }).click()
}

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false })

  test('acceptance check 7: a guest pays for 3 shares, and the net amount reaches Payouts', async ({ page }) => {
    await checkOutThreeShares(page, 'Cartão')

    await page.getByRole('button', { name: 'Pay' }).click()

    await expect(page.getByRole('heading', { name: 'Que carinho, Davi Rocha!' })).toBeVisible()
    expect(await fetchSharesTaken(couple)).toBe(3)
    const { data: balance } = await couple.api.get(`/sites/${couple.site.id}/balance`)
    expect(balance).toMatchObject({ fee_cents: 2214, balance_cents: 57_786 })
  })

  test('acceptance check 8: a failed payment takes no share and offers a prefilled retry', async ({ page }) => {
    await checkOutThreeShares(page, 'Cartão')

    await page.getByRole('button', { name: 'Fail' }).click()
    await page.getByRole('link', { name: 'Tentar de novo' }).click()

    await expect(page.getByLabel('Seu nome')).toHaveValue('Davi Rocha')
    await expect(page.getByLabel('Quantas cotas?')).toHaveValue('3')
    expect(await fetchSharesTaken(couple)).toBe(0)
  })
})

test('the Pix code can be copied', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write'])
  await checkOutThreeShares(page, 'Pix')

  await page.getByRole('button', { name: 'Copiar código Pix' }).click()

  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(/^000201.*5406600\.00/)
})

test('the Pix page turns into the thank-you when the transfer arrives', async ({ page }) => {
  const payment = await startPayment(couple, itemId, { payment_method: 'bank_transfer' })
  await page.goto(`${couple.site.url}/gifts/payments/${payment.id}?token=${payment.token}`)

  await pressSandboxButton(payment.payment_url ?? '', 'paid')

  await expect(page.getByRole('heading', { name: 'Que carinho, Davi Rocha!' })).toBeVisible({ timeout: 15_000 })
})

test('the list, the checkout and the Pix page have no accessibility violations', async ({ page }) => {
  const payment = await startPayment(couple, itemId, { payment_method: 'bank_transfer' })

  for (const path of ['/gifts', `/gifts/${itemId}`, `/gifts/payments/${payment.id}?token=${payment.token}`]) {
    await page.goto(couple.site.url + path)

    await expectNoAxeViolations(page)
  }
})
