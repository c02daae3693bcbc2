import type { PlaywrightTestConfig } from '@playwright/test'
import which from 'which'

export const PHONE_VIEWPORT = { width: 390, height: 844 }

export const browserOptions: PlaywrightTestConfig['use'] = {
  viewport: PHONE_VIEWPORT,
  locale: 'pt-BR',
  timezoneId: 'America/Recife',
  actionTimeout: 30_000,
  launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
}
