import { createDraftSite, createPublishedSite, signInWithPassword } from '../../apps/mobile/dev/testServer/api'
import { getText, test } from './fixtures'

test('My Site and its editors', async ({ preview, page }) => {
  await preview.open('/site', await signInWithPassword())
  await preview.waitForText('site.status.published')
  await preview.capture('site/my-site', 1800)

  const editors = {
    story: 'content.story.title',
    tips: 'content.tips.title',
    cover: 'content.cover.title',
    details: 'site.sections.details',
    address: 'address.title',
  }
  for (const [name, titleKey] of Object.entries(editors)) {
    await preview.pressButton(titleKey)
    await page.getByRole('progressbar', { name: getText('common.loading') }).waitFor({ state: 'hidden' })
    await preview.capture(`site/${name}`)
    await preview.pressButton('common.back')
  }
})

test('a new site', async ({ preview }) => {
  await preview.open('/site', await createDraftSite())
  await preview.waitForText('site.checklist.title')
  await preview.capture('site/my-site-new', 1000)

  await preview.pressButton('content.tips.title')
  await preview.waitForText('content.tips.empty.title')
  await preview.capture('site/tips-empty')
  await preview.pressButton('content.tips.empty.action')
  await preview.capture('site/tip-editor')
  await preview.pressButton('common.back')
  await preview.pressButton('common.back')
  await preview.pressButton('content.story.title')
  await preview.waitForText('content.story.hint')
  await preview.capture('site/story-empty')
  await preview.pressButton('common.back')
  await preview.pressButton('address.title')
  await preview.waitForText('address.draft')
  await preview.capture('site/address-draft')
})

test('a custom domain', async ({ preview }) => {
  await preview.open('/address', await createPublishedSite())
  await preview.pressButton('address.domain.connect')
  await preview.fillField('address.domain.label', 'www.anaeleo.example')
  await preview.capture('site/domain-form')

  await preview.pressButton('common.continue')
  await preview.pressButton('address.domain.check')
  await preview.waitForText('address.records.missing')
  await preview.capture('site/domain-pending', 1400)
})
