import type { Page } from '@playwright/test'

import { anonymousApi } from '../../apps/mobile/dev/testServer/api'
import type { components } from '../../apps/mobile/src/generated/api'
import { test } from './fixtures'
import { chooseLayout, createSampleSite, setCoverPhoto, unlockPremium, uploadSamplePhoto } from './sampleSite'
import { FONT_SCALE, getScreenshotPath, LANGUAGE } from './settings'

const VIEWPORTS = { phone: { width: 390, height: 760 }, desktop: { width: 1280, height: 760 } }

test.skip(LANGUAGE !== 'pt-BR' || FONT_SCALE !== 1, 'The artwork is the same in every language and font scale.')
test.use({ deviceScaleFactor: 1 })

/** The footer's artwork and the cover photo load only when they near the viewport. */
async function captureWholePage(page: Page, url: string, path: string): Promise<void> {
  await page.goto(url)
  await page.addStyleTag({ content: '.layout-footer { content-visibility: visible !important }' })
  await page.waitForLoadState('networkidle')
  await page.screenshot({ path, fullPage: true })
}

for (const [device, viewport] of Object.entries(VIEWPORTS)) {
  for (const hasCover of [false, true]) {
    const group = hasCover ? 'designs-with-cover' : 'designs'

    test.describe(() => {
      test.use({ viewport, bypassCSP: true })

      test(`${group} on a ${device}`, async ({ page }) => {
        test.slow()
        const couple = await createSampleSite()
        await unlockPremium(couple)
        if (hasCover) await setCoverPhoto(couple, await uploadSamplePhoto(couple))
        const designs: components['schemas']['Design'][] = (await anonymousApi.get('/designs')).data.results

        for (const design of designs) {
          await chooseLayout(couple, design.layouts[0].id)
          await captureWholePage(page, couple.site.url, getScreenshotPath(`${group}/${design.id}`, viewport.width))
        }
      })
    })
  }
}
