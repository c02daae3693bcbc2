import { defineConfig } from '@playwright/test'

import { browserOptions } from './support/browser'

export default defineConfig({
  testDir: 'specs',
  outputDir: '../test-results',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  reporter: 'list',
  use: browserOptions,
  // The journey runs against a server of its own, whose database starts empty.
  projects: [
    { name: 'pages', testIgnore: 'journey.spec.ts' },
    { name: 'journey', testMatch: 'journey.spec.ts' },
  ],
})
