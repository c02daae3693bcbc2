import { anonymousApi, createPublishedSite, type TestCouple } from '../../apps/mobile/dev/testServer/api'
import { captureScreen, getText, test } from './fixtures'
import { LANGUAGE } from './settings'
import { openWebSection } from './webSections'

const MESSAGES_PATH = '/sites/{site_id}/messages'
const APPROVED_MESSAGES = {
  'Bruno e Carla': 'Contando os dias! Guardem um lugar na pista para nós.',
  'Maria Auxiliadora Cavalcanti': 'Vi essa história nascer.\nQue a vida a dois seja leve, longa e cheia de mar.',
}

function leaveMessage({ site }: TestCouple, author: string, body: string) {
  return anonymousApi.post('/guest/messages', { slug: site.slug, author, body })
}

async function createSiteWithMessages(): Promise<TestCouple> {
  const couple = await createPublishedSite({ locale: LANGUAGE })
  for (const [author, body] of Object.entries(APPROVED_MESSAGES)) {
    const { data: message } = await leaveMessage(couple, author, body)
    await couple.api.patch(`/sites/${couple.site.id}/messages/${message.id}`, { approved: true })
  }
  await leaveMessage(couple, 'Tia Lúcia', 'Toda a felicidade do mundo para vocês!')
  return couple
}

test('message inbox', async ({ preview }) => {
  await preview.open('/messages', await createSiteWithMessages())
  await preview.waitForText('messages.hide')
  await preview.capture('messages/inbox')

  await preview.pressButton('messages.approve')
  await preview.pressButton('messages.filters.private')
  await preview.waitForText('messages.empty.private.title')
  await preview.capture('messages/all-approved')
})

test('empty message inbox', async ({ preview }) => {
  await preview.open('/messages', await createPublishedSite())
  await preview.waitForText('messages.empty.all.title')
  await preview.capture('messages/empty')
})

test('message inbox loading', async ({ preview, page }) => {
  preview.api.stall('get', MESSAGES_PATH)
  await preview.open('/messages', await createPublishedSite())
  await page.getByRole('heading', { name: getText('common.tabs.messages') }).waitFor()
  await preview.capture('messages/loading')
})

test('guest messages in the app', async ({ preview, page }) => {
  const { site } = await createSiteWithMessages()
  await preview.open(`/s/${site.slug}/messages`)
  await page.getByText('Bruno e Carla').last().waitFor()
  await preview.capture('messages/app-wall')

  await preview.open(`/s/${site.slug}`)
  await page.getByRole('tab', { name: getText('guest.messages.navLabel') }).click()
  await preview.capture('messages/app-section')

  await preview.pressButton('guest.messages.write')
  await preview.fillField('guest.messages.form.author', 'Davi Rocha')
  await preview.pressButton('guest.messages.form.submit')
  await preview.capture('messages/app-form')

  await preview.fillField('guest.messages.form.body', 'Viva os noivos!')
  await preview.pressButton('guest.messages.form.submit')
  await preview.waitForText('guest.messages.sent.title')
  await preview.capture('messages/app-sent')
})

test('guest messages on the web', async ({ page }) => {
  const { site } = await createSiteWithMessages()
  const submitMessage = async (body: string) => {
    await page.getByLabel(getText('guest.messages.form.body')).fill(body)
    await page.getByRole('button', { name: getText('guest.messages.form.submit') }).click()
  }
  await page.goto(`${site.url}/messages`)
  await captureScreen(page, 'messages/web-wall', 1200)

  await openWebSection(page, (await createPublishedSite({ locale: LANGUAGE })).site.url, 'messages')
  await captureScreen(page, 'messages/web-empty')

  await page.getByLabel(getText('guest.messages.form.author')).last().fill('Davi Rocha')
  await submitMessage('https://example.com')
  await captureScreen(page, 'messages/web-refused')

  await submitMessage('Viva os noivos!')
  await captureScreen(page, 'messages/web-sent')
})
