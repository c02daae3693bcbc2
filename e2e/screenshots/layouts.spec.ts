import type { Page } from '@playwright/test'

import { createDraftSite, signInWithPassword } from '../../apps/mobile/dev/testServer/api'
import { getText, test } from './fixtures'

const PREMIUM_URL = '/premium?layoutId=azulejo-cobalt'

async function setBillingOutcome(page: Page, outcome: string): Promise<void> {
  await page.addInitScript((value) => localStorage.setItem('preview.billingOutcome', value), outcome)
}

async function pressBuyButton(page: Page): Promise<void> {
  await page.getByRole('button', { name: /R\$/ }).click()
}

test('layout picker', async ({ preview, page }) => {
  await preview.open('/layouts?onboarding=1', await createDraftSite())
  await page.getByText('Oliveira').waitFor()
  await preview.capture('layouts/picker')

  await page.getByText(getText('layouts.color'), { exact: true }).click()
  await preview.capture('layouts/colors')
  await page.getByText(getText('layouts.colors.dark'), { exact: true }).click()
  await preview.capture('layouts/filtered')
})

test('layout picker loading', async ({ preview }) => {
  preview.api.stall('get', '/designs')
  await preview.open('/layouts', await signInWithPassword())
  await preview.waitForText('layouts.subtitle')
  await preview.capture('layouts/loading')
})

test('layout preview', async ({ preview }) => {
  await preview.open('/layouts/azulejo-cobalt', await signInWithPassword())
  await preview.waitForText('cards.kinds.invitation')
  await preview.capture('layouts/preview', 1300)

  await preview.pressButton('cards.kinds.invitation')
  await preview.capture('layouts/preview-invitation')
})

test('layout intro', async ({ preview, page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' })
  await preview.open('/layouts/postal-cobalt', await signInWithPassword())
  await page.waitForLoadState('networkidle')
  await preview.pressButton('layouts.preview.replay')
  await preview.capture('layouts/intro')
})

test('cards', async ({ preview }) => {
  await preview.open('/cards', await signInWithPassword())
  await preview.waitForText('cards.editWording')
  await preview.capture('cards/save-the-date', 1150)

  await preview.pressButton('cards.wording.title')
  await preview.capture('cards/wording')
})

test('personal invitation', async ({ preview }) => {
  const couple = await createDraftSite()
  const { data: guest } = await couple.api.post(`/sites/${couple.site.id}/guests`, {
    name: 'Conceição Araújo',
    seats: 3,
  })
  await preview.open(`/cards?guestId=${guest.id}`, couple)
  await preview.waitForText('cards.shareImage')
  await preview.capture('cards/personal', 900)
})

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
