/** Audits the URL in the first argument as a phone on slow 4G, and prints the results as JSON. */
import { chromium } from '@playwright/test'
import getPort from 'get-port'

import { browserOptions } from '../e2e/support/browser'

// Chromium sometimes records a trace without its start, and Lighthouse then asks for another run.
const MAX_ATTEMPT_COUNT = 3

async function auditPage(debuggingPort: number, url: string, attemptNumber = 1): Promise<object> {
  const { default: lighthouse } = await import('lighthouse')
  const result = await lighthouse(url, { port: debuggingPort, onlyCategories: ['performance', 'accessibility'] })
  if (result?.lhr.runtimeError && attemptNumber < MAX_ATTEMPT_COUNT)
    return auditPage(debuggingPort, url, attemptNumber + 1)
  if (!result || result.lhr.runtimeError) throw new Error(`Lighthouse failed: ${result?.lhr.runtimeError?.message}`)
  const { audits, categories } = result.lhr
  const requests = (audits['network-requests'].details as unknown as { items: { url: string }[] }).items
  return {
    byteCount: audits['total-byte-weight'].numericValue,
    requestCount: requests.filter((request) => !request.url.startsWith('data:')).length,
    performance: Math.round(Number(categories.performance.score) * 100),
    accessibility: Math.round(Number(categories.accessibility.score) * 100),
  }
}

async function main(): Promise<void> {
  const debuggingPort = await getPort()
  // The certificate comes from the benchmark proxy's own CA.
  const args = ['--ignore-certificate-errors', `--remote-debugging-port=${debuggingPort}`]
  const browser = await chromium.launch({ ...browserOptions?.launchOptions, args })
  try {
    console.log(JSON.stringify(await auditPage(debuggingPort, process.argv[2])))
  } finally {
    await browser.close()
  }
}

void main()
