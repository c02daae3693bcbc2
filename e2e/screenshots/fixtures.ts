import { readFileSync } from 'node:fs'
import path from 'node:path'

import { type Page, type Route, test as baseTest } from '@playwright/test'

import { InMemoryApi } from '../../apps/mobile/dev/inMemoryApi/InMemoryApi'
import { SERVER_URL, type TestAccount } from '../../apps/mobile/dev/testServer/api'
import { applyFontScale, applyRootFontScale } from './fontScale'
import { listTextDefects } from './layoutAudit'
import { PendingRequests } from './PendingRequests'
import { FONT_SCALE, getScreenshotPath, LANGUAGE, PREVIEW_PORT, SCREEN_WIDTHS } from './settings'

const SOURCE_DIRECTORY = path.resolve(__dirname, '../../apps/mobile/src')
const SETTLE_DELAY_MS = 500

/** Returns the app's text for a key such as `events.add`, so that a spec runs in every language. */
export function getText(key: string): string {
  const [namespace, ...keyPath] = key.split('.')
  const fileName =
    namespace === 'guest' ? `generated/guestTexts.${LANGUAGE}.json` : `i18n/locales/${LANGUAGE}/${namespace}.json`
  return keyPath.reduce(
    (node, name) => node[name],
    JSON.parse(readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8')),
  )
}

/** The server renders artwork on first use, and images outside the viewport load lazily. */
async function waitForVisibleImages(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    const isInViewport = (image: HTMLImageElement): boolean => {
      const { top, bottom, left, right } = image.getBoundingClientRect()
      return image.checkVisibility() && top < innerHeight && bottom > 0 && left < innerWidth && right > 0
    }
    return (
      document.fonts.status === 'loaded' && [...document.images].filter(isInViewport).every((image) => image.complete)
    )
  })
}

async function waitUntilSettled(page: Page, requests?: PendingRequests): Promise<void> {
  await page.waitForTimeout(SETTLE_DELAY_MS)
  await requests?.waitUntilIdle()
  await waitForVisibleImages(page)
}

/**
 * Saves the page as `<name>.png` at each of SCREEN_WIDTHS, or at its own width if the spec has set another, and prints
 * its text defects. `height` enlarges the viewport, times FONT_SCALE, to show a whole scrolling screen.
 */
export async function captureScreen(
  page: Page,
  name: string,
  height?: number,
  requests?: PendingRequests,
): Promise<void> {
  const viewport = page.viewportSize()!
  const isPreview = page.url().includes(`:${PREVIEW_PORT}/`)
  for (const width of SCREEN_WIDTHS.includes(viewport.width) ? SCREEN_WIDTHS : [viewport.width]) {
    await page.setViewportSize({ width, height: height ? Math.round(height * FONT_SCALE) : viewport.height })
    await waitUntilSettled(page, requests)
    if (FONT_SCALE !== 1) {
      await (isPreview ? applyFontScale : applyRootFontScale)(page, FONT_SCALE)
      await waitUntilSettled(page, requests)
    }
    await page.screenshot({ path: getScreenshotPath(name, width) })
    for (const defect of await listTextDefects(page)) console.warn(`\n${name} at ${width}, ${defect}`)
  }
  await page.setViewportSize(viewport)
}

/** The browser preview of the app, on the Django test server. Routes that `api` holds are answered from memory. */
class Preview {
  readonly api = new InMemoryApi()
  private readonly requests: PendingRequests

  constructor(readonly page: Page) {
    this.requests = new PendingRequests(page)
  }

  async open(url: string, account?: TestAccount): Promise<void> {
    await account?.api.patch('/me', { locale: LANGUAGE })
    const storage = {
      'preview.apiOrigin': SERVER_URL,
      'preview.fontScale': String(FONT_SCALE),
      'device.preferences': JSON.stringify({ language: LANGUAGE }),
      ...(account && { 'secure.tokens': JSON.stringify(account.tokens) }),
    }
    await this.page.addInitScript((values) => Object.assign(localStorage, values), storage)
    await this.page.goto(`http://localhost:${PREVIEW_PORT}${url}`)
  }

  async pressButton(key: string): Promise<void> {
    await this.page
      .getByRole('button', { name: getText(key) })
      .last()
      .click()
  }

  async fillField(key: string, text: string): Promise<void> {
    await this.page.getByLabel(getText(key), { exact: true }).last().fill(text)
  }

  /** Waits for the text of `key`, up to its first placeholder. */
  async waitForText(key: string): Promise<void> {
    await this.page.getByText(getText(key).split('{{')[0]).filter({ visible: true }).first().waitFor()
  }

  async goOffline(): Promise<void> {
    await this.page.evaluate(() => dispatchEvent(new Event('offline')))
  }

  capture(name: string, height?: number): Promise<void> {
    return captureScreen(this.page, name, height, this.requests)
  }

  async answerRequest(route: Route): Promise<void> {
    const request = route.request()
    const url = new URL(request.url())
    // A route that `api` stalls never finishes, so only requests passed on to the server count as pending.
    this.requests.delete(request)
    const response = await this.api.handleRequest({
      method: request.method().toLowerCase(),
      path: url.pathname.replace('/api', ''),
      query: Object.fromEntries(url.searchParams),
      body: request.headers()['content-type']?.includes('json') ? request.postDataJSON() : undefined,
      headers: request.headers(),
    })
    if (response) return route.fulfill({ status: response.status, json: response.body })
    this.requests.add(request)
    await route.continue()
  }
}

export const test = baseTest.extend<{ preview: Preview }>({
  preview: async ({ page }, provide) => {
    const preview = new Preview(page)
    page.on('pageerror', (error) => console.error(error))
    page.on('dialog', (dialog) => dialog.accept())
    await page.route(`${SERVER_URL}/api/**`, (route) => preview.answerRequest(route))
    await provide(preview)
  },
})
