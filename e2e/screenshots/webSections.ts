import type { Page } from '@playwright/test'

import { applyRootFontScale } from './fontScale'
import { FONT_SCALE } from './settings'

/** Enlarges the text before scrolling, since enlarging it moves the section. */
export async function openWebSection(page: Page, siteUrl: string, sectionId: string): Promise<void> {
  await page.goto(`${siteUrl}/#content`)
  await applyRootFontScale(page, FONT_SCALE)
  await page.locator(`#${sectionId}`).evaluate((section) => section.scrollIntoView({ behavior: 'instant' }))
}
