import path from 'node:path'

import { defineConfig } from '@playwright/test'

import { browserOptions, PHONE_VIEWPORT } from '../support/browser'
import { PREVIEW_PORT, SCREEN_WIDTH } from './settings'

export default defineConfig({
  outputDir: '../../test-results',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: Number(process.env.SCREENSHOT_WORKERS ?? 1),
  reporter: 'list',
  use: {
    ...browserOptions,
    viewport: { ...PHONE_VIEWPORT, width: SCREEN_WIDTH },
    deviceScaleFactor: 1.5,
    actionTimeout: 45_000,
    contextOptions: { reducedMotion: 'reduce' },
  },
  webServer: {
    command: `expo start --web --port ${PREVIEW_PORT} --max-workers 2`,
    cwd: path.resolve(__dirname, '../../apps/mobile/dev/preview'),
    env: { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' },
    port: PREVIEW_PORT,
    reuseExistingServer: true,
    timeout: 180_000,
  },
})
