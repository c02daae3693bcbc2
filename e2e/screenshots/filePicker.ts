import type { Page } from '@playwright/test'

import { getText } from './fixtures'

export interface PickedFile {
  name: string
  mimeType: string
  buffer: Buffer
}

/** Presses the button with the text of `buttonKey`, and picks `files` in the chooser that it opens. */
export async function pickFiles(page: Page, buttonKey: string, files: PickedFile[]): Promise<void> {
  const chooser = page.waitForEvent('filechooser')
  await page.getByRole('button', { name: getText(buttonKey), exact: true }).click()
  await (await chooser).setFiles(files)
}
