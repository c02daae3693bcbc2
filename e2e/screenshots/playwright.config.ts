import { defineConfig } from '@playwright/test'

import { browserOptions, PHONE_VIEWPORT } from '../support/browser'
import { FONT_SCALE, LANGUAGE, PREVIEW_PORT, SCREEN_WIDTHS } from './settings'

export default defineConfig({
  outputDir: `../../test-results/${PREVIEW_PORT}-${LANGUAGE}-${FONT_SCALE}x`,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 2,
  fullyParallel: true,
  reporter: 'dot',
  use: {
    ...browserOptions,
    viewport: { ...PHONE_VIEWPORT, width: SCREEN_WIDTHS[0] },
    deviceScaleFactor: 1.5,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
  },
})
