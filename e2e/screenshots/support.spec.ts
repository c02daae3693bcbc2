import { createPublishedSite, signInWithPassword } from '../../apps/mobile/dev/testServer/api'
import { signInAsSpecialist } from '../../apps/mobile/dev/testServer/staff'
import { test } from './fixtures'

const BRIEF = 'Casamento no campo, no fim da tarde. Gostamos de verde-oliva e de letras clássicas.'

test('support', async ({ preview, page }) => {
  await preview.open('/support', await signInWithPassword())
  await preview.waitForText('support.tickets.title')
  await preview.capture('support/home', 1250)

  await page.getByText('Prazo do resgate').click()
  await preview.waitForText('support.thread.closed')
  await preview.capture('support/thread')
  await preview.pressButton('common.back')

  await preview.pressButton('support.tickets.start')
  await preview.capture('support/new-ticket')
})

test.describe('in Mexico City', () => {
  test.use({ timezoneId: 'America/Mexico_City' })

  test('support, open and offline', async ({ preview, page }) => {
    await page.clock.setSystemTime('2027-01-11T15:00:00-03:00')
    await preview.open('/support', await createPublishedSite())
    await preview.waitForText('support.contacts.title')
    await preview.goOffline()
    await preview.capture('support/open-offline')
  })
})

test('assisted setup', async ({ preview }) => {
  const couple = await createPublishedSite()
  await preview.open('/assisted-setup', couple)
  await preview.waitForText('support.setup.intro.title')
  await preview.capture('support/setup-intro')

  await preview.pressButton('support.setup.request')
  await preview.fillField('support.setup.form.brief', BRIEF)
  await preview.pressButton('support.setup.sections.layout')
  await preview.pressButton('support.setup.sections.gifts')
  await preview.capture('support/setup-form')

  await preview.pressButton('support.setup.form.submit')
  await preview.waitForText('support.setup.accessGranted')
  const sitePath = `/sites/${couple.site.id}`
  const { job } = (await couple.api.get(`${sitePath}/assisted-setup`)).data
  const specialist = await signInAsSpecialist()
  await specialist.api.post(`/staff/setup-jobs/${job.id}/start`)
  await specialist.api.post(`${sitePath}/gift-items`, { title: 'Jantar a dois', unit_price_cents: 38_000 })
  await preview.waitForText('support.setup.steps.startedBy')
  await preview.capture('support/setup-progress', 1150)

  await preview.pressButton('support.setup.revoke.label')
  await preview.waitForText('support.setup.accessEnded')
  await preview.capture('support/setup-revoked', 1150)
})

test('support when the conversations fail to load', async ({ preview }) => {
  preview.api.fail('get', '/tickets', 500, 'unknown')
  await preview.open('/support', await signInWithPassword())
  await preview.waitForText('support.tickets.loadFailed')
  await preview.capture('support/error')
})
