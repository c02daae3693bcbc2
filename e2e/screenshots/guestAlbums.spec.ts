import { addPhoto, getDefaultAlbum } from '../../apps/mobile/dev/testServer/albums'
import { createPublishedSite, type TestCouple } from '../../apps/mobile/dev/testServer/api'
import { downloadDemoPhotos } from './demoPhotos'
import { captureScreen, getText, test } from './fixtures'
import { LANGUAGE } from './settings'
import { openWebSection } from './webSections'

const CAPTION = 'Fevereiro de 2019. Um bloco em Olinda, uma sombrinha emprestada.'

async function createSiteWithAlbums() {
  const couple: TestCouple = await createPublishedSite({ locale: LANGUAGE })
  const createAlbum = async (title: string, style: string) =>
    (await couple.api.post(`/sites/${couple.site.id}/albums`, { title, style })).data
  const mosaic = await getDefaultAlbum(couple)
  const grid = await createAlbum('Viagens', 'grid')
  const story = await createAlbum('Como tudo começou', 'story')
  const files = await downloadDemoPhotos()
  for (const { buffer } of files) await addPhoto(couple, mosaic.id, buffer)
  for (const { buffer } of files.slice(3, 9)) await addPhoto(couple, grid.id, buffer)
  for (const { buffer } of files.slice(1, 3)) await addPhoto(couple, story.id, buffer, CAPTION)
  return { site: couple.site, grid, story, empty: await createAlbum('Festa', 'grid') }
}

test('guest albums in the app and on the web', async ({ preview, page }) => {
  const { site, grid, story, empty } = await createSiteWithAlbums()
  await preview.open(`/s/${site.slug}`)
  await page.getByRole('tab', { name: getText('guest.album.navLabel') }).click()
  await preview.capture('guest-albums/app-section')
  await page.getByRole('button', { name: grid.title }).scrollIntoViewIfNeeded()
  await preview.capture('guest-albums/app-more-albums')

  await page.getByRole('button', { name: story.title }).click()
  await page.getByText(CAPTION).first().waitFor()
  await preview.capture('guest-albums/app-story')

  await preview.pressButton('guest.album.slideshow')
  await preview.capture('guest-albums/app-slideshow')

  await openWebSection(page, site.url, 'album')
  await captureScreen(page, 'guest-albums/web-section', 1500)
  for (const [name, album] of Object.entries({ grid, empty, story })) {
    await page.goto(`${site.url}/albums/${album.id}`)
    await captureScreen(page, `guest-albums/web-${name}`)
  }
  await page.locator('[data-photo-number]').first().click()
  await captureScreen(page, 'guest-albums/web-viewer')
})
