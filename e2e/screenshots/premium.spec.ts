import type { Page } from '@playwright/test'

import { createDraftSite } from '../../apps/mobile/dev/testServer/api'
import { test } from './fixtures'

const PREMIUM_URL = '/premium?layoutId=azulejo-cobalt'

async function setBillingOutcome(page: Page, outcome: string): Promise<void> {
  await page.addInitScript((value) => localStorage.setItem('preview.billingOutcome', value), outcome)
}

async function pressBuyButton(page: Page): Promise<void> {
  await page.getByRole('button', { name: /R\$/ }).click()
}

test('premium purchase', async ({ preview, page }) => {
  await preview.open(PREMIUM_URL, await createDraftSite())
  await preview.waitForText('premium.restore')
  await preview.capture('premium/offer')

  await pressBuyButton(page)
  await preview.waitForText('layouts.applied')
  await preview.capture('premium/active')
})

test('premium unconfirmed', async ({ preview, page }) => {
  preview.api.fail('post', '/sites/{site_id}/purchases', 500, 'unknown')
  await preview.open(PREMIUM_URL, await createDraftSite())
  await pressBuyButton(page)
  await preview.capture('premium/unconfirmed')
})

for (const outcome of ['cancelled', 'failed']) {
  test(`premium ${outcome}`, async ({ preview, page }) => {
    await setBillingOutcome(page, outcome)
    await preview.open(PREMIUM_URL, await createDraftSite())
    await pressBuyButton(page)
    await preview.capture(`premium/${outcome}`)
  })
}

test('premium unavailable', async ({ preview, page }) => {
  await setBillingOutcome(page, 'unavailable')
  await preview.open(PREMIUM_URL, await createDraftSite())
  await preview.waitForText('premium.unavailable.title')
  await preview.capture('premium/unavailable')
})
