/**
 * Exports the preview once, then runs the screenshot specs for each language and font scale. Each run has its own test
 * server, because the specs change the demo account. The arguments are passed to Playwright.
 */
import { execFileSync } from 'node:child_process'
import { mkdtempSync, rmSync } from 'node:fs'
import { createServer } from 'node:http'
import { tmpdir } from 'node:os'
import path from 'node:path'

import concurrently from 'concurrently'
import getPort from 'get-port'
import sirv from 'sirv'

import { ROOT_DIRECTORY } from './server'

const LANGUAGES = (process.env.SCREEN_LANGUAGES ?? 'pt-BR,es,en').split(',')
const FONT_SCALES = (process.env.FONT_SCALES ?? '1,2').split(',')
const MAX_RUN_COUNT = Number(process.env.SCREENSHOT_JOBS ?? 3)
const COMMAND = 'tsx scripts/withTestServer.ts playwright test --config e2e/screenshots/playwright.config.ts {@}'

function exportPreview(outputDirectory: string): void {
  execFileSync('expo', ['export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory], {
    cwd: path.join(ROOT_DIRECTORY, 'apps/mobile/dev/preview'),
    env: { ...process.env, EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  })
}

function describeRun(language: string, fontScale: string, previewPort: number) {
  const env = { SCREEN_LANGUAGE: language, FONT_SCALE: fontScale, PREVIEW_PORT: String(previewPort) }
  return { name: `${language}-${fontScale}x`, command: COMMAND, cwd: ROOT_DIRECTORY, env }
}

async function captureScreenshots(): Promise<void> {
  const previewDirectory = mkdtempSync(path.join(tmpdir(), 'convidalia-preview-'))
  try {
    exportPreview(previewDirectory)
    const port = await getPort()
    createServer(sirv(previewDirectory, { single: true })).listen(port, '127.0.0.1')
    const runs = FONT_SCALES.flatMap((fontScale) => LANGUAGES.map((language) => describeRun(language, fontScale, port)))
    await concurrently(runs, { maxProcesses: MAX_RUN_COUNT, additionalArguments: process.argv.slice(2) }).result
  } finally {
    rmSync(previewDirectory, { recursive: true })
  }
}

captureScreenshots().then(
  () => process.exit(0),
  () => process.exit(1),
)
