import { createPublishedSite, type TestCouple } from '../../apps/mobile/dev/testServer/api'
import { addUploadedTrack } from '../../apps/mobile/dev/testServer/music'
import { pickFiles } from './filePicker'
import { captureScreen, getText, test } from './fixtures'
import { LANGUAGE } from './settings'

const DAMAGED_FILE = { name: 'valsa.mp3', mimeType: 'audio/mpeg', buffer: Buffer.from('not audio') }

async function createSiteWithMusic(): Promise<TestCouple> {
  const couple = await createPublishedSite({ locale: LANGUAGE })
  await addUploadedTrack(couple, 'Primeira dança')
  await addUploadedTrack(couple, 'Eu sei que vou te amar (ao vivo no Teatro de Santa Isabel)')
  await couple.api.post(`/sites/${couple.site.id}/tracks`, { title: 'Carinhoso', stream_url: 'https://example.com/1' })
  return couple
}

test('playlist', async ({ preview, page }) => {
  await preview.open('/music', await createSiteWithMusic())
  await preview.waitForText('music.autoplay.title')
  await preview.capture('music/playlist')

  await page.getByText('Carinhoso').click()
  await preview.waitForText('music.delete.label')
  await preview.capture('music/editor')
})

test('first track', async ({ preview, page }) => {
  await preview.open('/music', await createPublishedSite())
  await preview.waitForText('music.empty.title')
  await preview.capture('music/empty')

  await pickFiles(page, 'music.addFiles', [DAMAGED_FILE])
  await page.getByText(DAMAGED_FILE.name, { exact: true }).waitFor()
  await preview.capture('music/upload-refused')

  await preview.pressButton('music.addLink')
  await preview.fillField('music.form.title', 'Carinhoso')
  await preview.fillField('music.form.link', 'carinhoso')
  await preview.pressButton('common.save')
  await preview.waitForText('music.errors.link_invalid')
  await preview.capture('music/link-invalid')
})

test('guest player in the app', async ({ preview }) => {
  await preview.open(`/s/${(await createSiteWithMusic()).site.slug}`)
  await preview.pressButton('guest.music.play')
  await preview.capture('music/app-player')

  await preview.pressButton('guest.music.playlist')
  await preview.capture('music/app-playlist')
})

test('guest player on the web', async ({ page }) => {
  await page.goto(`${(await createSiteWithMusic()).site.url}/#content`)
  await page.getByRole('button', { name: getText('guest.music.play') }).click()
  await page.getByLabel(getText('guest.music.playlist')).click()
  await page.getByRole('slider').fill('45')
  await captureScreen(page, 'music/web-playlist')
})
