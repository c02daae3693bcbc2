import { createDraftSite, createPublishedSite, signInWithPassword } from '../../apps/mobile/dev/testServer/api'
import { getText, test } from './fixtures'
import { LANGUAGE } from './settings'

test('layout picker', async ({ preview, page }) => {
  await preview.open('/layouts?onboarding=1', await createDraftSite())
  await page.getByText('Oliveira').waitFor()
  await preview.capture('layouts/picker')

  await page.getByText(getText('layouts.color'), { exact: true }).click()
  await preview.capture('layouts/colors')
  await page.getByText(getText('layouts.colors.dark'), { exact: true }).click()
  await preview.capture('layouts/filtered')
  await page.getByText(getText('layouts.colors.dark'), { exact: true }).first().click()
  await page.getByText(getText('layouts.colors.yellow'), { exact: true }).click()
  await page.getByText(getText('layouts.categories.free'), { exact: true }).first().click()
  await preview.waitForText('layouts.noMatch.title')
  await preview.capture('layouts/no-match')
})

test('layout picker after premium has lapsed', async ({ preview }) => {
  const couple = await createDraftSite()
  preview.api.setRows('/sites', [{ ...couple.site, layout_id: 'azulejo-cobalt' }])
  await preview.open('/layouts', couple)
  await preview.waitForText('layouts.lapsed.title')
  await preview.capture('layouts/lapsed')
})

test('layout picker loading', async ({ preview }) => {
  preview.api.stall('get', '/designs')
  await preview.open('/layouts', await signInWithPassword())
  await preview.waitForText('layouts.subtitle')
  await preview.capture('layouts/loading')
})

test('layout preview', async ({ preview }) => {
  await preview.open('/layouts/azulejo-cobalt', await createPublishedSite({ locale: LANGUAGE }))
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
  await preview.open('/cards', await createPublishedSite({ locale: LANGUAGE }))
  await preview.waitForText('cards.editWording')
  await preview.capture('cards/save-the-date', 1150)

  await preview.pressButton('cards.wording.title')
  await preview.capture('cards/wording')
})

test('personal invitation', async ({ preview }) => {
  const couple = await createDraftSite({ locale: LANGUAGE })
  const { data: guest } = await couple.api.post(`/sites/${couple.site.id}/guests`, {
    name: 'Conceição Araújo',
    seats: 3,
  })
  await preview.open(`/cards?guestId=${guest.id}`, couple)
  await preview.waitForText('cards.shareImage')
  await preview.capture('cards/personal', 900)
})
