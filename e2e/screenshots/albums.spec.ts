import type { Page } from '@playwright/test'

import { ALBUMS_PATH, buildAlbum, PHOTOS_PATH } from '../../apps/mobile/dev/inMemoryApi/albumRecords'
import { createZip } from '../../apps/mobile/dev/instagramExport'
import { getDefaultAlbum } from '../../apps/mobile/dev/testServer/albums'
import { createPublishedSite, signInWithPassword } from '../../apps/mobile/dev/testServer/api'
import { downloadDemoPhotos, signInToDemoAlbum } from './demoPhotos'
import { pickFiles } from './filePicker'
import { getText, test } from './fixtures'

async function dragMouse(page: Page, start: { x: number; y: number }, deltaX: number, deltaY: number) {
  await page.mouse.move(start.x, start.y)
  await page.mouse.down()
  await page.mouse.move(start.x + deltaX, start.y + deltaY, { steps: 12 })
  await page.mouse.up()
}

test('albums and styles', async ({ preview, page }) => {
  const { couple } = await signInToDemoAlbum()
  await preview.open('/albums', couple)
  await page.getByText('Viagens').waitFor()
  await preview.capture('albums/list')

  for (const [title, name] of [
    ['Viagens', 'grid'],
    ['Como tudo começou', 'story'],
    ['Nossas fotos', 'mosaic'],
  ]) {
    await page.getByRole('button', { name: title }).click()
    await preview.waitForText('albums.styles.grid.name')
    await preview.capture(`albums/${name}`)
    await preview.pressButton('common.back')
  }

  await preview.pressButton('albums.order.albumsTitle')
  await preview.capture('albums/album-order')
  await preview.pressButton('common.back')
  await preview.pressButton('albums.form.newTitle')
  await preview.capture('albums/new')
})

test('selection and order', async ({ preview, page }) => {
  const { couple, album } = await signInToDemoAlbum()
  await preview.open(`/albums/${album.id}`, couple)
  await preview.pressButton('albums.menu')
  await preview.capture('albums/menu')

  await preview.pressButton('albums.selection.start')
  await page.getByRole('checkbox').nth(0).click()
  await page.getByRole('checkbox').nth(2).click()
  await preview.capture('albums/selection')

  await preview.pressButton('common.cancel')
  await preview.pressButton('albums.menu')
  await preview.pressButton('albums.order.photosTitle')
  await preview.capture('albums/photo-order')
})

test('viewer and editor', async ({ preview, page }) => {
  const { couple, album } = await signInToDemoAlbum()
  await preview.open(`/albums/${album.id}/viewer`, couple)
  await page.getByText('1 / 10').waitFor()
  await preview.capture('albums/viewer')

  await dragMouse(page, { x: 300, y: 420 }, -280, 0)
  await page.getByText('2 / 10').waitFor()
  await preview.pressButton('albums.photo.caption')
  await preview.capture('albums/caption')

  await preview.pressButton('common.back')
  await preview.pressButton('common.edit')
  await dragMouse(
    page,
    await page
      .getByTestId('crop-handle-topLeft')
      .boundingBox()
      .then((box) => ({ x: box!.x + 22, y: box!.y + 22 })),
    70,
    130,
  )
  await preview.capture('albums/editor-crop')

  await preview.pressButton('albums.editor.rotate')
  await preview.pressButton('albums.editor.filters')
  await page.getByRole('radio', { name: getText('albums.filters.golden') }).click()
  await page.waitForResponse(/filter-preview/)
  await preview.capture('albums/editor-filters')
})

test('upload queue', async ({ preview, page }) => {
  const couple = await createPublishedSite()
  const files = await downloadDemoPhotos()
  await preview.open('/albums', couple)
  await preview.waitForText('albums.empty.title')
  await preview.capture('albums/list-empty')
  await preview.open(`/albums/${(await getDefaultAlbum(couple)).id}`, couple)
  await preview.waitForText('albums.empty.title')
  await preview.capture('albums/empty')

  await page.evaluate(() => localStorage.setItem('preview.photoAccess', 'denied'))
  await preview.pressButton('albums.empty.action')
  await preview.capture('albums/access-denied')
  await page.evaluate(() => localStorage.removeItem('preview.photoAccess'))

  await pickFiles(page, 'albums.addPhotos', [
    { ...files[0], buffer: files[0].buffer.subarray(0, 9000) },
    ...files.slice(1, 4),
  ])
  await page
    .getByText(getText('guest.album.photoCount_other').replace('{{count}}', '3'), { exact: true })
    .last()
    .waitFor()
  await preview.capture('albums/upload-refused')
  await preview.pressButton('uploads.failures.dismiss')

  preview.api.fail('post', PHOTOS_PATH, 409, 'photo_limit_reached')
  await pickFiles(page, 'albums.addPhotos', files.slice(4))
  await preview.waitForText('albums.errors.photo_limit_reached')
  await preview.capture('albums/upload-site-full')

  preview.api.stall('post', PHOTOS_PATH)
  await preview.pressButton('uploads.queue.retryNow')
  await preview.capture('albums/upload-sending')
  await preview.goOffline()
  await preview.capture('albums/upload-offline')
})

test('Instagram import', async ({ preview, page }) => {
  const { couple, album } = await signInToDemoAlbum()
  const entries = (await downloadDemoPhotos()).map(({ name, buffer }) => [`media/posts/202405/${name}`, buffer])
  const buffer = Buffer.from(createZip({ ...Object.fromEntries(entries), 'media/posts/202405/danca.mp4': 'v' }))
  const zipFile = { name: 'instagram.zip', mimeType: 'application/zip', buffer }
  await preview.open(`/albums/${album.id}/instagram`, couple)
  await preview.waitForText('albums.instagram.intro')
  await preview.capture('albums/instagram-guide')

  await pickFiles(page, 'albums.instagram.pick', [{ ...zipFile, buffer: buffer.subarray(0, 5000) }])
  await preview.waitForText('albums.instagram.damaged')
  await preview.capture('albums/instagram-damaged')

  await pickFiles(page, 'albums.instagram.pick', [zipFile])
  for (const index of [0, 2, 4]) await page.getByRole('checkbox').nth(index).click()
  await preview.capture('albums/instagram-picker')
})

test('album loading', async ({ preview }) => {
  preview.api.setRows(ALBUMS_PATH, [buildAlbum()])
  preview.api.stall('get', PHOTOS_PATH)
  await preview.open('/albums/album-1', await signInWithPassword())
  await preview.page.getByText('Nossas fotos').waitFor()
  await preview.capture('albums/loading')
})
