import type { Page } from '@playwright/test'

import { ALBUMS_PATH, buildAlbum, PHOTOS_PATH } from '../../apps/mobile/dev/inMemoryApi/albumRecords'
import { createZip } from '../../apps/mobile/dev/instagramExport'
import { getDefaultAlbum, listAlbumPhotos } from '../../apps/mobile/dev/testServer/albums'
import { createPublishedSite, DEMO_SLUG, SERVER_URL, signInWithPassword } from '../../apps/mobile/dev/testServer/api'
import { getText, test } from './fixtures'

async function signInToDemo() {
  const account = await signInWithPassword()
  const couple = { ...account, site: (await account.api.get('/sites')).data.results[0] }
  const album = await getDefaultAlbum(couple)
  return { couple, album, photos: await listAlbumPhotos(couple, album.id) }
}

async function downloadDemoFiles() {
  const { photos } = await signInToDemo()
  return Promise.all(
    photos.map(async ({ url }, index) => ({
      name: `IMG_${2040 + index}.jpg`,
      mimeType: 'image/jpeg',
      buffer: Buffer.from(await (await fetch(`${SERVER_URL}${url}`)).arrayBuffer()),
    })),
  )
}

async function chooseFiles(page: Page, buttonKey: string, files: { name: string; mimeType: string; buffer: Buffer }[]) {
  const chooser = page.waitForEvent('filechooser')
  await page.getByRole('button', { name: getText(buttonKey), exact: true }).click()
  await (await chooser).setFiles(files)
}

async function dragMouse(page: Page, start: { x: number; y: number }, deltaX: number, deltaY: number) {
  await page.mouse.move(start.x, start.y)
  await page.mouse.down()
  await page.mouse.move(start.x + deltaX, start.y + deltaY, { steps: 12 })
  await page.mouse.up()
}

test('albums and styles', async ({ preview, page }) => {
  const { couple } = await signInToDemo()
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
  const { couple, album } = await signInToDemo()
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
  const { couple, album } = await signInToDemo()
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
  const files = await downloadDemoFiles()
  await preview.open('/albums', couple)
  await preview.waitForText('albums.addFirstPhotos')
  await preview.capture('albums/list-empty')
  await preview.pressButton('albums.addFirstPhotos')
  await preview.waitForText('albums.empty.title')
  await preview.capture('albums/empty')

  await page.evaluate(() => localStorage.setItem('preview.photoAccess', 'denied'))
  await preview.pressButton('albums.empty.action')
  await preview.capture('albums/access-denied')
  await page.evaluate(() => localStorage.removeItem('preview.photoAccess'))

  await chooseFiles(page, 'albums.addPhotos', [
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
  await chooseFiles(page, 'albums.addPhotos', files.slice(4))
  await preview.waitForText('albums.errors.photo_limit_reached')
  await preview.capture('albums/upload-site-full')

  preview.api.stall('post', PHOTOS_PATH)
  await preview.pressButton('uploads.queue.retryNow')
  await preview.capture('albums/upload-sending')
  await preview.goOffline()
  await preview.capture('albums/upload-offline')
})

test('Instagram import', async ({ preview, page }) => {
  const { couple, album } = await signInToDemo()
  const entries = (await downloadDemoFiles()).map(({ name, buffer }) => [`media/posts/202405/${name}`, buffer])
  const buffer = Buffer.from(createZip({ ...Object.fromEntries(entries), 'media/posts/202405/danca.mp4': 'v' }))
  const zipFile = { name: 'instagram.zip', mimeType: 'application/zip', buffer }
  await preview.open(`/albums/${album.id}/instagram`, couple)
  await preview.waitForText('albums.instagram.intro')
  await preview.capture('albums/instagram-guide')

  await chooseFiles(page, 'albums.instagram.pick', [{ ...zipFile, buffer: buffer.subarray(0, 5000) }])
  await preview.waitForText('albums.instagram.damaged')
  await preview.capture('albums/instagram-damaged')

  await chooseFiles(page, 'albums.instagram.pick', [zipFile])
  for (const index of [0, 2, 4]) await page.getByRole('checkbox').nth(index).click()
  await preview.capture('albums/instagram-picker')
})

test('guest album', async ({ preview, page }) => {
  await preview.open(`/s/${DEMO_SLUG}`)
  await page.getByRole('tab', { name: 'Fotos' }).click()
  await preview.capture('albums/guest-section')
  await page.getByRole('button', { name: 'Viagens' }).scrollIntoViewIfNeeded()
  await preview.capture('albums/guest-more-albums')

  await page.getByRole('button', { name: 'Como tudo começou' }).click()
  await page.getByText('Fevereiro de 2019').waitFor()
  await preview.capture('albums/guest-story')

  await page.getByRole('button', { name: 'Apresentação' }).last().click()
  await page.getByText('2 / 3').waitFor()
  await preview.capture('albums/guest-slideshow')
})

test('album loading', async ({ preview }) => {
  preview.api.setRows(ALBUMS_PATH, [buildAlbum()])
  preview.api.stall('get', PHOTOS_PATH)
  await preview.open('/albums/album-1', await signInWithPassword())
  await preview.page.getByText('Nossas fotos').waitFor()
  await preview.capture('albums/loading')
})
