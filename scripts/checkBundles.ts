/** Exports the production app for iOS and Android, and proves from the source maps that neither holds a dev/ module. */
import { execFileSync } from 'node:child_process'
import { readdirSync, readFileSync, statSync } from 'node:fs'
import path from 'node:path'

import { ROOT_DIRECTORY } from './server'

const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile')
const PLATFORMS = ['ios', 'android']
const MAX_BUNDLE_BYTES = 8_000_000

function checkBundle(platform: string): void {
  const bundleDirectory = path.join(APP_DIRECTORY, 'dist/_expo/static/js', platform)
  const [sourceMapPath] = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => path.join(bundleDirectory, fileName))
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] }
  const projectSources = sources.filter((source) => !source.includes('node_modules'))
  const devSources = projectSources.filter((source) => source.includes('/dev/'))
  const bundleBytes = statSync(sourceMapPath.replace(/\.map$/, '')).size

  if (!projectSources.some((source) => source.endsWith('/welcome.tsx')))
    throw new Error(`The ${platform} bundle holds no routes.`)
  if (devSources.length > 0) throw new Error(`The ${platform} bundle holds ${devSources.join(', ')}.`)
  if (bundleBytes > MAX_BUNDLE_BYTES)
    throw new Error(`The ${platform} bundle has ${bundleBytes} bytes; the limit is ${MAX_BUNDLE_BYTES}.`)
  console.log(
    `${platform}: ${(bundleBytes / 1e6).toFixed(2)} MB, ${projectSources.length} project modules, none from dev/`,
  )
}

const options = [...PLATFORMS.flatMap((platform) => ['--platform', platform]), '--source-maps']
// The Hermes compiler in the npm package has no build for Linux on Arm.
if (process.platform === 'linux' && process.arch === 'arm64') options.push('--no-bytecode')

execFileSync('expo', ['export', ...options], {
  cwd: APP_DIRECTORY,
  env: { ...process.env, API_ORIGIN: 'https://convidalia.example' },
  stdio: ['ignore', 'ignore', 'inherit'],
})
PLATFORMS.forEach(checkBundle)
