import type { Page } from '@playwright/test'

import { createDraftSite, getDateInDays, SERVER_URL } from '../../apps/mobile/dev/testServer/api'
import { createInvitation } from '../../apps/mobile/dev/testServer/rsvp'
import { captureScreen, getText, test } from './fixtures'
import { createSampleSite, setCoverPhoto, uploadSamplePhoto } from './sampleSite'
import { LANGUAGE } from './settings'

const DESKTOP_VIEWPORT = { width: 1280, height: 800 }

// The pages that belong to no site follow the browser's language.
test.use({ locale: LANGUAGE })

async function pressButton(page: Page, key: string): Promise<void> {
  await page.getByRole('button', { name: getText(key) }).click()
}

async function searchByName(page: Page, name: string): Promise<void> {
  await page.getByLabel(getText('guest.rsvp.lookup.name')).fill(name)
  await pressButton(page, 'guest.rsvp.lookup.submit')
}

async function chooseSeatAnswers(page: Page, answers: ('yes' | 'no')[]): Promise<void> {
  for (const [index, answer] of answers.entries()) {
    const seat = page.getByRole('group').nth(index)
    await seat.getByLabel(getText(`guest.rsvp.seat.${answer}`), { exact: true }).check()
  }
}

test('web home on a phone', async ({ page }) => {
  const couple = await createSampleSite()
  await setCoverPhoto(couple, await uploadSamplePhoto(couple))
  await page.goto(couple.site.url)
  await captureScreen(page, 'guest-web/home')

  for (const name of ['content', 'story', 'events', 'rsvp', 'tips']) {
    await page.goto(`${couple.site.url}/#${name}`)
    await captureScreen(page, `guest-web/home-${name}`)
  }
})

test('web home on a desktop', async ({ page }) => {
  await page.setViewportSize(DESKTOP_VIEWPORT)
  await page.goto((await createSampleSite()).site.url)

  for (const link of await page.getByRole('navigation').getByRole('link').all()) {
    await link.click()
    await captureScreen(page, `guest-web/desktop-${(await link.getAttribute('href'))?.slice(1)}`)
  }
})

test('web RSVP', async ({ page }) => {
  const { api, site } = await createInvitation({ locale: LANGUAGE })
  await Promise.all([1, 2].map(() => api.post(`/sites/${site.id}/guests`, { name: 'Ana Silva' })))
  await page.goto(site.url)

  await searchByName(page, 'Maria Souza')
  await captureScreen(page, 'guest-web/rsvp-not-found')

  await searchByName(page, 'Ana Silva')
  await captureScreen(page, 'guest-web/rsvp-namesakes', 1100)

  await searchByName(page, 'Davi Rocha')
  await chooseSeatAnswers(page, ['yes', 'no', 'no'])
  await captureScreen(page, 'guest-web/rsvp-seats', 1300)

  await pressButton(page, 'guest.rsvp.submit')
  await captureScreen(page, 'guest-web/rsvp-confirmed')
})

test('web RSVP offline', async ({ page, context }) => {
  await page.goto(`${(await createInvitation({ locale: LANGUAGE })).site.url}/rsvp`, { waitUntil: 'networkidle' })
  await context.setOffline(true)

  await searchByName(page, 'Davi Rocha')
  await captureScreen(page, 'guest-web/rsvp-offline')
})

test('web personal link', async ({ page }) => {
  const { guest } = await createInvitation({ locale: LANGUAGE })
  await page.goto(guest.personal_url)
  await captureScreen(page, 'guest-web/personal-home')

  await page
    .getByRole('banner')
    .getByRole('link', { name: getText('guest.hero.action') })
    .click()
  await captureScreen(page, 'guest-web/personal-invitation')

  await pressButton(page, 'guest.rsvp.everyoneNo_other')
  await captureScreen(page, 'guest-web/rsvp-declined')

  await page.goto(`${guest.personal_url}#rsvp`)
  await captureScreen(page, 'guest-web/personal-answered')
})

test('web states', async ({ page }) => {
  const { site } = await createInvitation({ locale: LANGUAGE })
  const { site: todaySite } = await createInvitation({ locale: LANGUAGE, wedding_date: getDateInDays(0) })
  const { site: draft } = await createDraftSite({ locale: LANGUAGE })
  const urls = {
    'wedding-day': `${todaySite.url}/#content`,
    'rsvp-closed': `${todaySite.url}/rsvp`,
    'rsvp-expired': `${site.url}/rsvp/expired-token`,
    'link-invalid': `${site.url}/i/truncated`,
    'page-not-found': `${site.url}/unknown`,
    'site-not-found': `${SERVER_URL}/s/nenhum-casal`,
    'not-published': draft.url,
    'draft-preview': `${SERVER_URL}${draft.preview_url}`,
  }

  for (const [name, url] of Object.entries(urls)) {
    await page.goto(url)
    await captureScreen(page, `guest-web/${name}`)
  }
})

test('web site after the wedding', async ({ page, request }) => {
  const { site } = await createSampleSite()
  await request.post(`${SERVER_URL}/dev/sites/${site.id}/backdate-wedding`)
  await page.goto(`${site.url}/#content`)
  await captureScreen(page, 'guest-web/after-wedding')
})

test('a form sent from the preview of a draft', async ({ page }) => {
  const { site } = await createDraftSite({ locale: LANGUAGE })
  await page.goto(`${SERVER_URL}${site.preview_url}`)
  await page.goto(`${SERVER_URL}/s/${site.slug}/rsvp`)
  await searchByName(page, 'Davi Rocha')
  await captureScreen(page, 'guest-web/preview-read-only')
})
