import { anonymousApi, DEMO_SLUG, getDateInDays } from '../../apps/mobile/dev/testServer/api'
import { createInvitation } from '../../apps/mobile/dev/testServer/rsvp'
import { getText, test } from './fixtures'
import { LANGUAGE } from './settings'

const SITE_PATH = '/guest/sites/{slug}'
const locale = LANGUAGE as 'pt-BR' | 'es' | 'en'

test('guest home', async ({ preview, page }) => {
  await preview.open('/guest')
  await preview.fillField('guestSite.open.label', 'nenhum-casal')
  await preview.pressButton('guestSite.open.submit')
  await preview.waitForText('guestSite.errors.wedding_not_found')
  await preview.capture('guest-app/open-not-found')

  await preview.fillField('guestSite.open.label', DEMO_SLUG)
  await preview.pressButton('guestSite.open.submit')
  await page.getByRole('tab').first().waitFor()
  await preview.capture('guest-app/home')
  for (const [index, tab] of (await page.getByRole('tab').all()).entries()) {
    await tab.click()
    if (index > 0) await preview.capture(`guest-app/section-${index}`)
  }

  await page.goBack()
  await preview.waitForText('guestSite.open.recent')
  await preview.capture('guest-app/open-recent')
})

test('guest RSVP', async ({ preview, page }) => {
  const { site } = await createInvitation({ locale })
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
  const { site } = await createInvitation({ locale })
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

test('guest personal link', async ({ preview, page }) => {
  const { site, guest } = await createInvitation({ locale })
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
  const { site } = await createInvitation({ locale, wedding_date: getDateInDays(0) })
  await preview.open(`/s/${site.slug}/rsvp`)
  await preview.waitForText('guest.rsvp.closed.title')
  await preview.capture('guest-app/rsvp-closed')
})

test('guest after the wedding', async ({ preview, page }) => {
  const { data: site } = await anonymousApi.get(`/guest/sites/${(await createInvitation({ locale })).site.slug}`)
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

test('guest site loading', async ({ preview }) => {
  preview.api.stall('get', SITE_PATH)
  await preview.open(`/s/${DEMO_SLUG}`)
  await preview.waitForText('guestSite.title')
  await preview.capture('guest-app/loading')
})
