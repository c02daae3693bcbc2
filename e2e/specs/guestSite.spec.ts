import { expect, test, type Request } from '@playwright/test'

import { createDraftSite, createPublishedSite, DEMO_SLUG, SERVER_URL } from '../../apps/mobile/dev/testServer/api'
import { createInvitation } from '../../apps/mobile/dev/testServer/rsvp'
import { chooseSeatAnswers, expectNoAxeViolations, searchByName, waitForFirstView } from '../support/guestSite'

const DEMO_URL = SERVER_URL.replace('//', `//${DEMO_SLUG}.`)
const FIRST_VIEW_BYTE_LIMIT = 250_000
const LONG_NAME = 'Maria da Conceição Albuquerque de Vasconcelos Guimarães Leão'

test.describe('accessibility', () => {
  test.use({ reducedMotion: 'reduce' })

  test('the home page has no violation', async ({ page }) => {
    await page.goto(DEMO_URL)

    await expectNoAxeViolations(page)
  })

  test('the personal page has no violation', async ({ page }) => {
    await page.goto((await createInvitation()).guest.personal_url)

    await expectNoAxeViolations(page)
  })

  test('no step of the RSVP has a violation', async ({ page }) => {
    await page.goto((await createInvitation()).site.url)

    await searchByName(page, 'Ninguém Assim')
    await page.getByRole('alert').waitFor()
    await expectNoAxeViolations(page)

    await searchByName(page, 'Davi Rocha')
    await chooseSeatAnswers(page, [true, true, false])
    await expectNoAxeViolations(page)

    await page.getByRole('button', { name: 'Enviar resposta' }).click()
    await page.getByText('Presença confirmada!').waitFor()
    await expectNoAxeViolations(page)
  })

  test('the page of a draft has no violation', async ({ page }) => {
    await page.goto((await createDraftSite()).site.url)

    await expectNoAxeViolations(page)
  })
})

test('the first view without a cover photo is at most 250 KB', async ({ page }) => {
  const { site } = await createPublishedSite()
  const requests: Request[] = []
  page.on('requestfinished', (request) => requests.push(request))

  await page.goto(site.url)
  await waitForFirstView(page)

  const sizes = await Promise.all(requests.map((request) => request.sizes()))
  const byteCount = sizes.reduce((sum, size) => sum + size.responseHeadersSize + size.responseBodySize, 0)
  expect(byteCount).toBeLessThanOrEqual(FIRST_VIEW_BYTE_LIMIT)
})

test('a full site makes no third-party request', async ({ page }) => {
  const origins = new Set<string>()
  page.on('request', (request) => origins.add(new URL(request.url()).origin))

  await page.goto(DEMO_URL)
  await page.getByRole('contentinfo').scrollIntoViewIfNeeded()
  await page.waitForLoadState('networkidle')

  expect([...origins]).toEqual([DEMO_URL])
})

test('a full site loads without a script error or a policy violation', async ({ page }) => {
  const errors: string[] = []
  page.on('pageerror', (error) => errors.push(error.message))
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()))

  await page.goto(DEMO_URL, { waitUntil: 'networkidle' })

  expect(errors).toEqual([])
})

test('moving to a section keeps the page, so that music continues', async ({ page }) => {
  await page.goto(DEMO_URL)
  const loadTime = await page.evaluate(() => performance.timeOrigin)
  const link = page.getByRole('navigation').getByRole('link', { name: 'Eventos' })

  await link.click()

  await expect(link).toHaveAttribute('aria-current', 'true')
  expect(await page.evaluate(() => performance.timeOrigin)).toBe(loadTime)
})

test('the countdown runs to the start of the ceremony', async ({ page }) => {
  const { site } = await createPublishedSite()
  await page.clock.setFixedTime(Date.parse(`${site.wedding_date}T17:00:00-03:00`) - (49 * 60 + 5) * 60_000)

  await page.goto(site.url)

  await expect(page.locator('.countdown-clock p')).toHaveText(['2dias', '1hora', '5minutos'])
})

test('long names do not widen a 320-pixel page', async ({ page }) => {
  const { guest } = await createInvitation({ partner_a: LONG_NAME, partner_b: 'W'.repeat(60), city: 'W'.repeat(80) })
  await page.setViewportSize({ width: 320, height: 568 })

  await page.goto(guest.personal_url)

  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320)
})

test.describe('for a guest abroad', () => {
  test.use({ timezoneId: 'Asia/Tokyo' })

  test('a 17:00 event shows at 17:00', async ({ page }) => {
    await page.goto((await createPublishedSite()).site.url)

    await expect(page.locator('time')).toContainText('17:00')
  })
})
