import { anonymousApi, DEMO_SLUG, getDateInDays } from '../../apps/mobile/dev/testServer/api'
import { createInvitation } from '../../apps/mobile/dev/testServer/rsvp'
import { getText, test } from './fixtures'
import { createSampleSite, setCoverPhoto, uploadSamplePhoto } from './sampleSite'
import { LANGUAGE } from './settings'

const SITE_PATH = '/guest/sites/{slug}'

test('guest home', async ({ preview, page }) => {
  const couple = await createSampleSite()
  await setCoverPhoto(couple, await uploadSamplePhoto(couple))
  await preview.open('/guest')
  await preview.fillField('guestSite.open.label', 'nenhum-casal')
  await preview.pressButton('guestSite.open.submit')
  await preview.waitForText('guestSite.errors.wedding_not_found')
  await preview.capture('guest-app/open-not-found')

  await preview.fillField('guestSite.open.label', couple.site.slug)
  await preview.pressButton('guestSite.open.submit')
  await page.getByRole('tab').first().waitFor()
  await preview.capture('guest-app/home')
  await page.getByRole('timer').evaluate((clock) => clock.scrollIntoView({ block: 'center' }))
  await preview.capture('guest-app/home-countdown')
  for (const name of ['story', 'events', 'rsvp', 'tips']) {
    await page.getByRole('tab', { name: getText(`guest.${name}.navLabel`) }).click()
    await preview.capture(`guest-app/home-${name}`)
  }

  await page.goBack()
  await preview.waitForText('guestSite.open.recent')
  await preview.capture('guest-app/open-recent')
})

test('guest RSVP', async ({ preview, page }) => {
  const { site } = await createInvitation({ locale: LANGUAGE })
  await preview.open(`/s/${site.slug}/rsvp`)
  await preview.fillField('guest.rsvp.lookup.name', 'Maria Souza')
  await preview.pressButton('guest.rsvp.lookup.submit')
  await preview.waitForText('guest.rsvp.errors.guest_not_found')
  await preview.capture('guest-app/rsvp-not-found')

  await preview.fillField('guest.rsvp.lookup.name', 'Davi Rocha')
  await preview.pressButton('guest.rsvp.lookup.submit')
  const choices = page.getByRole('radio')
  await choices.nth(0).click()
  await choices.nth(3).click()
  await preview.pressButton('guest.rsvp.submit')
  await preview.capture('guest-app/rsvp-seats', 1300)

  await choices.nth(4).click()
  await preview.pressButton('guest.rsvp.submit')
  await preview.waitForText('guest.rsvp.confirmed.yesTitle')
  await preview.capture('guest-app/rsvp-confirmed')
})

test('guest RSVP refusals', async ({ preview }) => {
  const { site } = await createInvitation({ locale: LANGUAGE })
  preview.api.fail('post', '/guest/lookup', 409, 'namesakes', 'name')
  await preview.open(`/s/${site.slug}/rsvp`)
  await preview.fillField('guest.rsvp.lookup.name', 'Davi Rocha')
  await preview.pressButton('guest.rsvp.lookup.submit')
  await preview.waitForText('guest.rsvp.errors.namesakes')
  await preview.capture('guest-app/rsvp-namesakes')

  preview.api.fail('post', '/guest/lookup', 429, 'too_many_lookups')
  await preview.fillField('guest.rsvp.lookup.code', 'AB12CD')
  await preview.pressButton('guest.rsvp.lookup.submitCode')
  await preview.capture('guest-app/rsvp-too-many-tries')

  await preview.goOffline()
  await preview.capture('guest-app/rsvp-offline')
})

test('guest RSVP with an expired token', async ({ preview, page }) => {
  const { site } = await createInvitation({ locale: LANGUAGE })
  preview.api.fail('post', '/guest/rsvp', 403, 'rsvp_token_expired', 'token')
  await preview.open(`/s/${site.slug}/rsvp`)
  await preview.fillField('guest.rsvp.lookup.name', 'Davi Rocha')
  await preview.pressButton('guest.rsvp.lookup.submit')
  for (const index of [1, 3, 5]) await page.getByRole('radio').nth(index).click()
  await preview.pressButton('guest.rsvp.submit')
  await preview.waitForText('guest.rsvp.errors.rsvp_token_expired')
  await preview.capture('guest-app/rsvp-expired', 1100)
})

test('guest personal link', async ({ preview, page }) => {
  const { site, guest } = await createInvitation({ locale: LANGUAGE })
  await preview.open(`/s/${site.slug}${new URL(guest.personal_url).pathname}`)
  await preview.waitForText('guest.rsvp.invitationFor')
  await preview.capture('guest-app/personal-home')

  await page.getByRole('tab', { name: getText('guest.rsvp.navLabel') }).click()
  await preview.capture('guest-app/personal-invitation')

  await preview.pressButton('guest.rsvp.everyoneYes_other')
  await preview.waitForText('guest.rsvp.changeOrAddDietary')
  await preview.capture('guest-app/personal-answered')
})

test('guest wedding day', async ({ preview }) => {
  const { site } = await createInvitation({ locale: LANGUAGE, wedding_date: getDateInDays(0) })
  await preview.open(`/s/${site.slug}/rsvp`)
  await preview.waitForText('guest.rsvp.closed.title')
  await preview.capture('guest-app/rsvp-closed')
})

test('guest after the wedding', async ({ preview, page }) => {
  const { data: site } = await anonymousApi.get(
    `/guest/sites/${(await createInvitation({ locale: LANGUAGE })).site.slug}`,
  )
  preview.api.respond('get', SITE_PATH, () => ({ ...site, days_until_wedding: -2 }))
  await preview.open(`/s/${site.slug}`)
  await page.getByText(getText('guest.site.thankYou.body')).evaluate((text) => text.scrollIntoView({ block: 'center' }))
  await preview.capture('guest-app/thank-you')
})

test('guest site not published', async ({ preview }) => {
  preview.api.fail('get', SITE_PATH, 404, 'site_not_published')
  await preview.open(`/s/${DEMO_SLUG}`)
  await preview.waitForText('guest.site.notPublished.title')
  await preview.capture('guest-app/not-published')
})

test('guest site error', async ({ preview }) => {
  preview.api.fail('get', SITE_PATH, 500, 'server_error')
  await preview.open(`/s/${DEMO_SLUG}`)
  await preview.waitForText('common.retry')
  await preview.capture('guest-app/error')
})

test('guest site loading', async ({ preview }) => {
  preview.api.stall('get', SITE_PATH)
  await preview.open(`/s/${DEMO_SLUG}`)
  await preview.waitForText('guestSite.title')
  await preview.capture('guest-app/loading')
})
