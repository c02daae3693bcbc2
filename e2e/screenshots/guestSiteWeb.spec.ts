import {
  createDraftSite,
  createPublishedSite,
  DEMO_SLUG,
  getDateInDays,
  SERVER_URL,
} from '../../apps/mobile/dev/testServer/api'
import { addUploadedTrack } from '../../apps/mobile/dev/testServer/music'
import { createInvitation } from '../../apps/mobile/dev/testServer/rsvp'
import { chooseSeatAnswers, searchByName } from '../support/guestSite'
import { captureScreen, test } from './fixtures'

const DESKTOP_VIEWPORT = { width: 1280, height: 800 }

for (const device of ['phone', 'desktop']) {
  test(`web home on a ${device}`, async ({ page }) => {
    if (device === 'desktop') await page.setViewportSize(DESKTOP_VIEWPORT)
    await page.goto(`${SERVER_URL}/s/${DEMO_SLUG}`)

    for (const link of await page.getByRole('navigation').getByRole('link').all()) {
      await link.click()
      await captureScreen(page, `guest-web/${device}-${(await link.getAttribute('href'))?.slice(1)}`)
    }
  })
}

test('web RSVP', async ({ page }) => {
  const { api, site } = await createInvitation()
  await Promise.all([1, 2].map(() => api.post(`/sites/${site.id}/guests`, { name: 'Ana Silva' })))
  await page.goto(site.url)

  await searchByName(page, 'Maria Souza')
  await captureScreen(page, 'guest-web/rsvp-not-found')

  await searchByName(page, 'Ana Silva')
  await captureScreen(page, 'guest-web/rsvp-namesakes', 1100)

  await searchByName(page, 'Davi Rocha')
  await chooseSeatAnswers(page, [true, false, false])
  await captureScreen(page, 'guest-web/rsvp-seats', 1300)

  await page.getByRole('button', { name: 'Enviar resposta' }).click()
  await captureScreen(page, 'guest-web/rsvp-confirmed')
})

test('web personal link', async ({ page }) => {
  await page.goto((await createInvitation()).guest.personal_url)
  await captureScreen(page, 'guest-web/personal-home')

  await page.getByRole('link', { name: 'Confirmar presença' }).click()
  await captureScreen(page, 'guest-web/personal-invitation')

  await page.getByRole('button', { name: 'Não poderemos ir' }).click()
  await captureScreen(page, 'guest-web/rsvp-declined')
})

test('web music player', async ({ page }) => {
  const couple = await createPublishedSite()
  await addUploadedTrack(couple, 'Primeira dança')
  await addUploadedTrack(couple, 'Eu sei que vou te amar (ao vivo no Teatro de Santa Isabel)')
  await couple.api.post(`/sites/${couple.site.id}/tracks`, { title: 'Carinhoso', stream_url: 'https://example.com/1' })
  await page.goto(couple.site.url)

  await page.getByRole('button', { name: 'Tocar música' }).click()
  await page.getByLabel('Ver as músicas').click()
  await captureScreen(page, 'guest-web/music-playlist')
})

test('web messages', async ({ page }) => {
  await page.goto(`${SERVER_URL}/s/${DEMO_SLUG}/messages`)
  await captureScreen(page, 'guest-web/messages-wall', 1600)

  await page.goto(`${(await createPublishedSite()).site.url}/#messages`)
  await captureScreen(page, 'guest-web/messages-empty')

  await page.getByLabel('Seu nome').fill('Davi Rocha')
  await page.getByLabel('Seu recado').fill('https://example.com')
  await page.getByRole('button', { name: 'Enviar recado' }).click()
  await captureScreen(page, 'guest-web/messages-refused')

  await page.getByLabel('Seu recado').fill('Toda a felicidade do mundo para vocês!')
  await page.getByRole('button', { name: 'Enviar recado' }).click()
  await captureScreen(page, 'guest-web/messages-sent')
})

test('web states', async ({ page }) => {
  const { site } = await createInvitation({ wedding_date: getDateInDays(0) })
  const { site: draft } = await createDraftSite()
  const urls = {
    'wedding-day': `${site.url}/#content`,
    'rsvp-closed': `${site.url}/rsvp`,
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
