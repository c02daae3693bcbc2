import { createPublishedSite } from '../../apps/mobile/dev/testServer/api'
import { signInAsFinanceStaff, signInAsSpecialist } from '../../apps/mobile/dev/testServer/staff'
import { test } from './fixtures'

test('ticket queue', async ({ preview, page }) => {
  await preview.open('/staff', await signInAsFinanceStaff())
  await page.getByText('Domínio próprio').waitFor()
  await preview.capture('staff/queue')

  await preview.pressButton('staff.queue.filters')
  await preview.pressButton('staff.queue.assignments.mine')
  await preview.capture('staff/filters')

  await preview.pressButton('common.done')
  await preview.waitForText('staff.queue.noMatch.title')
  await preview.capture('staff/queue-empty')

  await preview.pressButton('staff.contact.title')
  await preview.fillField('staff.sites.search', 'marina')
  await page.getByText('marina-e-tomas').last().click()
  await preview.capture('staff/log-contact', 1000)
})

test('staff ticket', async ({ preview, page }) => {
  await preview.open('/staff', await signInAsSpecialist())
  await page.getByText('Domínio próprio').click()
  await preview.waitForText('staff.ticket.close')
  await preview.capture('staff/ticket')
})

test('phone RSVP', async ({ preview, page }) => {
  await preview.open('/staff/phone-rsvp', await signInAsSpecialist())
  await preview.waitForText('staff.rsvp.sitePrompt.title')
  await preview.capture('staff/rsvp-start')

  await preview.fillField('staff.sites.search', 'marina')
  await page.getByText('marina-e-tomas').click()
  await preview.fillField('staff.rsvp.search', 'araujo')
  await page.getByText('Conceição Araújo').waitFor()
  await preview.capture('staff/rsvp-guests')

  await page.getByText('Conceição Araújo').click()
  await preview.pressButton('staff.rsvp.allAttend')
  await page.getByRole('radio').last().click()
  await preview.capture('staff/rsvp-form', 1150)
})

test('setup jobs', async ({ preview, page }) => {
  const couple = await createPublishedSite()
  const brief = `Tons de terracota e muitas flores (${couple.site.slug}).`
  await couple.api.post(`/sites/${couple.site.id}/assisted-setup`, { brief, sections: ['layout', 'events'] })
  await preview.open('/staff/setup-jobs', await signInAsSpecialist())
  await page.getByText(brief).waitFor()
  await preview.capture('staff/jobs')

  await page.getByText(brief).click()
  await preview.pressButton('staff.jobs.start')
  await preview.waitForText('staff.jobs.editors')
  await preview.capture('staff/job', 1250)

  for (const section of ['story', 'events', 'tips', 'gifts', 'album', 'music', 'layout']) {
    await preview.pressButton(`support.setup.sections.${section}`)
    await preview.waitForText('staff.banner.message')
    await page.getByRole('progressbar').first().waitFor({ state: 'hidden' })
    await preview.capture(`staff/assisted-${section}`)
    await preview.pressButton('common.back')
  }
})

test('no setup jobs', async ({ preview }) => {
  preview.api.setRows('/staff/setup-jobs', [])
  await preview.open('/staff/setup-jobs', await signInAsSpecialist())
  await preview.waitForText('staff.jobs.empty.title')
  await preview.capture('staff/jobs-empty')
})
