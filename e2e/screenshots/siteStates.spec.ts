import { buildEvent, buildSite } from '../../apps/mobile/dev/inMemoryApi/records'
import { createPublishedSite, getDateInDays, signInWithPassword } from '../../apps/mobile/dev/testServer/api'
import limits from '../../apps/mobile/src/generated/limits.json'
import { downloadDemoPhotos } from './demoPhotos'
import { getText, test } from './fixtures'

const SUMMARY_PATH = '/sites/{site_id}/summary'

test('My Site loading', async ({ preview, page }) => {
  preview.api.stall('get', SUMMARY_PATH)
  await preview.open('/site', await signInWithPassword())
  await page.getByRole('button', { name: getText('site.preview') }).waitFor()
  await preview.capture('site/my-site-loading')

  await preview.goOffline()
  await preview.waitForText('common.offline.message')
  await preview.capture('site/my-site-offline-uncached')
})

test('My Site with lapsed Premium, online and offline', async ({ preview }) => {
  const couple = await createPublishedSite()
  preview.api.setRows('/sites', [buildSite({ ...couple.site, layout_id: 'azulejo-cobalt' })])
  await preview.open('/site', couple)
  await preview.waitForText('site.premiumLapsed')
  await preview.capture('site/my-site-lapsed', 900)

  await preview.goOffline()
  await preview.capture('site/my-site-offline')
})

test('cover with a photo', async ({ preview }) => {
  const couple = await createPublishedSite()
  const [photo] = await downloadDemoPhotos()
  const form = new FormData()
  form.append('file', new Blob([new Uint8Array(photo.buffer)]), photo.name)
  const { data: media } = await couple.api.post('/media', form)
  await couple.api.put(`/sites/${couple.site.id}/cover`, { media_id: media.id })
  await preview.open('/cover', couple)
  await preview.waitForText('content.cover.replace')
  await preview.capture('site/cover-photo')
})

for (const status of ['active', 'failed'] as const) {
  test(`domain ${status}`, async ({ preview }) => {
    const couple = await createPublishedSite()
    const path = `/sites/${couple.site.id}/domain`
    const { data: domain } = await couple.api.put(path, { domain: `www.${couple.site.slug}.example` })
    preview.api.setRecord('/sites/{site_id}/domain', { ...domain, status })
    await preview.open('/address', couple)
    await preview.waitForText(`address.status.${status}.message`)
    await preview.capture(`site/domain-${status}`, 1300)
  })
}

test('event limit reached', async ({ preview }) => {
  const events = Array.from({ length: limits.site.maxEventCount }, (_, index) => buildEvent({ id: `event-${index}` }))
  preview.api.setRows('/sites/{site_id}/events', events)
  await preview.open('/events', await signInWithPassword())
  await preview.waitForText('events.errors.event_limit_reached')
  await preview.capture('events/limit')
})

test('a failed save', async ({ preview }) => {
  preview.api.fail('patch', '/sites/{site_id}', 500, 'unknown')
  await preview.open('/site-details', await createPublishedSite())
  await preview.pressButton('site.form.country')
  await preview.page.getByRole('radio', { name: getText('site.countries.MX') }).click()
  await preview.pressButton('common.save')
  await preview.waitForText('common.errors.unknown')
  await preview.capture('site/details-failed', 1250)
})

test('saving a new date', async ({ preview, page }) => {
  preview.api.stall('patch', '/sites/{site_id}')
  await preview.open('/site-details', await createPublishedSite())
  await preview.pressButton('site.form.date')
  await page.locator('input[type=date]').fill(getDateInDays(250))
  await preview.pressButton('site.form.date')
  await preview.pressButton('common.save')
  await preview.waitForText('site.form.checkEvents')
  await preview.capture('site/details-saving', 1250)
})

test('a screen that throws', async ({ preview }) => {
  preview.api.addRoute('get', SUMMARY_PATH, () => ({ status: 200, body: {} }))
  await preview.open('/site', await signInWithPassword())
  await preview.waitForText('common.loadFailed')
  await preview.capture('site/crash')
})

test('an unknown route', async ({ preview }) => {
  await preview.open('/no-such-route')
  await preview.waitForText('common.notFound.title')
  await preview.capture('site/not-found')
})
