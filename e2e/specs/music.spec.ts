import { expect, type Page, test } from '@playwright/test'

import { createPublishedSite } from '../../apps/mobile/dev/testServer/api'
import { addUploadedTrack } from '../../apps/mobile/dev/testServer/music'
import { expectNoAxeViolations } from '../support/guestSite'

test.use({ contextOptions: { reducedMotion: 'reduce' } })

async function openSiteWithMusic(page: Page, firstTrackSeconds?: number): Promise<void> {
  const couple = await createPublishedSite()
  await addUploadedTrack(couple, 'Primeira dança', firstTrackSeconds)
  await addUploadedTrack(couple, 'Saída da igreja')
  await page.goto(couple.site.url)
}

function getPlaybackSeconds(page: Page): Promise<number> {
  return page.locator('audio').evaluate((audio: HTMLAudioElement) => audio.currentTime)
}

async function playUntil(page: Page, seconds: number): Promise<void> {
  await page.getByRole('button', { name: 'Tocar música' }).click()
  await expect.poll(() => getPlaybackSeconds(page)).toBeGreaterThan(seconds)
}

test('an uploaded track plays, and the button shows pause', async ({ page }) => {
  await openSiteWithMusic(page)

  await playUntil(page, 0)

  await expect(page.getByRole('button', { name: 'Pausar música' })).toBeVisible()
  await expect(page.getByRole('button', { name: 'Tocar música' })).toBeHidden()
})

test('the track keeps playing in another section', async ({ page }) => {
  await openSiteWithMusic(page)
  await playUntil(page, 1)

  await page.getByRole('link', { name: 'Recados' }).click()

  const seconds = await getPlaybackSeconds(page)
  expect(seconds).toBeGreaterThan(1)
  await expect.poll(() => getPlaybackSeconds(page)).toBeGreaterThan(seconds)
  await expect(page.getByRole('button', { name: 'Pausar música' })).toBeInViewport()
})

test('the pause button stops the track', async ({ page }) => {
  await openSiteWithMusic(page)
  await playUntil(page, 0)

  await page.getByRole('button', { name: 'Pausar música' }).click()

  await expect(page.locator('audio')).toHaveJSProperty('paused', true)
  await expect(page.getByRole('button', { name: 'Tocar música' })).toBeVisible()
})

test('the playback position survives a reload', async ({ page }) => {
  await openSiteWithMusic(page)
  await playUntil(page, 2)

  await page.reload()

  expect(await getPlaybackSeconds(page)).toBeGreaterThan(2)
})

test('the seek bar moves the playback position', async ({ page }) => {
  await openSiteWithMusic(page)
  await playUntil(page, 0)
  await page.getByLabel('Ver as músicas').click()

  await page.getByRole('slider', { name: 'Posição da música' }).fill('90')

  expect(await getPlaybackSeconds(page)).toBeGreaterThanOrEqual(90)
})

test('the next track starts when one ends', async ({ page }) => {
  await openSiteWithMusic(page, 1)

  await page.getByRole('button', { name: 'Tocar música' }).click()
  await page.getByLabel('Ver as músicas').click()

  await expect(page.getByRole('link', { name: 'Saída da igreja' })).toHaveAttribute('aria-current', 'true')
})

test('a tap outside the playlist closes it', async ({ page }) => {
  await openSiteWithMusic(page)
  await page.getByLabel('Ver as músicas').click()

  await page.mouse.click(20, 20)

  await expect(page.getByRole('link', { name: 'Primeira dança' })).toBeHidden()
})

test('the open playlist has no accessibility violations', async ({ page }) => {
  await openSiteWithMusic(page)

  await page.getByLabel('Ver as músicas').click()

  await expectNoAxeViolations(page)
})
