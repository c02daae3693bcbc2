import {
  createDraftSite,
  createPublishedSite,
  DEMO_SLUG,
  signInWithPassword,
} from '../../apps/mobile/dev/testServer/api'
import { getText, test } from './fixtures'

test('My Site and its editors', async ({ preview, page }) => {
  await preview.open('/site', await signInWithPassword())
  await preview.waitForText('site.status.published')
  await preview.capture('site/my-site')
  await preview.capture('site/my-site-whole', 1800)

  const editors = {
    story: 'content.story.title',
    tips: 'content.tips.title',
    music: 'music.title',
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

  await page.getByRole('tab', { name: getText('common.tabs.messages') }).click()
  await preview.waitForText('messages.hide')
  await preview.capture('messages/inbox')
})

test('a new site', async ({ preview, page }) => {
  await preview.open('/site', await createDraftSite())
  await preview.waitForText('site.checklist.title')
  await preview.capture('site/my-site-new')

  await preview.pressButton('content.tips.title')
  await preview.waitForText('content.tips.empty.title')
  await preview.capture('site/tips-empty')
  await preview.pressButton('content.tips.empty.action')
  await preview.capture('site/tip-editor')
  await preview.pressButton('common.back')
  await preview.pressButton('common.back')

  await preview.pressButton('music.title')
  await preview.waitForText('music.empty.title')
  await preview.capture('site/music-empty')
  await preview.pressButton('music.addLink')
  await preview.capture('site/track-editor')
  await preview.pressButton('common.back')
  await preview.pressButton('common.back')

  await page.getByRole('tab', { name: getText('common.tabs.messages') }).click()
  await preview.waitForText('messages.empty.all.title')
  await preview.capture('messages/empty')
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

test('guest messages in the app', async ({ preview }) => {
  await preview.open(`/s/${DEMO_SLUG}/messages`)
  await preview.page.getByText('Vó Zefinha').last().waitFor()
  await preview.capture('messages/guest-wall')

  await preview.open(`/s/${DEMO_SLUG}/messages/new`)
  await preview.page.getByRole('textbox').first().waitFor()
  await preview.capture('messages/guest-form')
})
