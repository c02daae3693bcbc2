import { expect, type Page, test } from '@playwright/test'

import { createPublishedSite } from '../../apps/mobile/dev/testServer/api'

async function openSite(page: Page): Promise<void> {
  await page.goto((await createPublishedSite()).site.url)
}

function countIntroAnimations(page: Page): Promise<number> {
  return page.locator('.hero').evaluate((hero) => hero.getAnimations({ subtree: true }).length)
}

test('a tap skips the intro', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' })
  await openSite(page)
  await page.evaluate(() =>
    document.getAnimations().forEach((animation) => Object.assign(animation, { currentTime: 0 }).pause()),
  )
  expect(await countIntroAnimations(page)).toBeGreaterThan(0)

  await page.getByText('Pular abertura').click()

  expect(await countIntroAnimations(page)).toBe(0)
})

test('reduced motion shows the names with no intro', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' })

  await openSite(page)

  await expect(page.locator('.hero-portrait').getByText('Ana', { exact: true })).toBeVisible()
  expect(await countIntroAnimations(page)).toBe(0)
})
