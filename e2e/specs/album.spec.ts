import AxeBuilder from '@axe-core/playwright'
import { expect, test } from '@playwright/test'

import { addPhotos } from '../../apps/mobile/dev/testServer/albums'
import { createPublishedSite } from '../../apps/mobile/dev/testServer/api'

const CAPTIONS = Array.from({ length: 11 }, (_, index) => `Legenda ${index + 1}`)
let siteUrl: string
let albumUrl: string

test.use({ contextOptions: { reducedMotion: 'reduce' } })

test.beforeAll(async () => {
  const couple = await createPublishedSite()
  siteUrl = couple.site.url
  albumUrl = `${siteUrl}/albums/${(await addPhotos(couple, CAPTIONS)).id}`
})

test('the viewer goes beyond the photos on the home page', async ({ page }) => {
  await page.goto(`${siteUrl}/#album`)

  await page.getByRole('link', { name: 'Foto 9 de 11' }).click()
  await page.getByRole('button', { name: 'Próxima foto' }).click()

  await expect(page.getByRole('dialog')).toContainText('Legenda 10')
})

test('a horizontal scroll moves the viewer to the next photo', async ({ page }) => {
  await page.goto(albumUrl)
  await page.getByRole('link', { name: 'Foto 1 de 11' }).click()

  await page.mouse.wheel(300, 0)

  await expect(page.getByRole('dialog')).toContainText('2 / 11')
})

test('a tap zooms into the photo', async ({ page }) => {
  await page.goto(albumUrl)
  await page.getByRole('link', { name: 'Foto 1 de 11' }).click()
  const image = page.getByRole('dialog').locator('img').first()

  await image.click()

  expect((await image.boundingBox())?.width).toBe(390 * 2.5)
})

test('the slideshow advances by itself', async ({ page }) => {
  await page.goto(albumUrl)

  await page.getByRole('button', { name: 'Apresentação' }).click()

  await expect(page.getByRole('dialog')).toContainText('Legenda 2')
})

test('the photos take their space before they load', async ({ page }) => {
  await page.goto(albumUrl)
  const loadedBox = await page.locator('.photos').boundingBox()
  await page.route('**/media/**', (route) => route.abort())

  await page.reload()

  expect(await page.locator('.photos').boundingBox()).toEqual(loadedBox)
})

test('the album page has no accessibility violation', async ({ page }) => {
  await page.goto(albumUrl)

  const { violations } = await new AxeBuilder({ page }).analyze()

  expect(violations).toEqual([])
})
