/**
 * Runs a command against a new Django server that has its own database, port and data directory.
 * The database holds the demo data, unless `--empty` precedes the command.
 * The command finds the server in TEST_SERVER_URL. When that variable is already set, no server is started.
 */
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import concurrently from 'concurrently'
import getPort from 'get-port'
import waitOn from 'wait-on'

import {
  API_COMMAND,
  describeServerProcess,
  type Environment,
  prepareDatabase,
  runPython,
  seedDemo,
  WORKER_COMMAND,
} from './server'

const START_TIMEOUT_MS = 120_000

const isDatabaseEmpty = process.argv[2] === '--empty'

async function runCommand(environment: Environment): Promise<number> {
  const [command, ...args] = process.argv.slice(isDatabaseEmpty ? 3 : 2)
  const [exitCode] = await once(
    spawn(command, args, { env: { ...process.env, ...environment }, stdio: 'inherit' }),
    'exit',
  )
  return exitCode ?? 1
}

async function runWithNewServer(): Promise<number> {
  const port = await getPort()
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'convidalia-'))
  const environment = {
    PUBLIC_URL: `http://localhost:${port}`,
    DATABASE_NAME_SUFFIX: `_test_${port}`,
    DATA_DIRECTORY: dataDirectory,
    EMAIL_URL: `filemail:///${path.join(dataDirectory, 'mail')}`,
  }
  prepareDatabase(environment)
  if (!isDatabaseEmpty) seedDemo(environment)
  const { commands, result } = concurrently([
    describeServerProcess('api', `${API_COMMAND} --port ${port}`, environment),
    describeServerProcess('worker', WORKER_COMMAND, environment),
  ])
  const serverStopped = Promise.allSettled([result])

  try {
    await waitOn({ resources: [`tcp:127.0.0.1:${port}`], timeout: START_TIMEOUT_MS })
    return await runCommand({ ...environment, TEST_SERVER_URL: environment.PUBLIC_URL })
  } finally {
    commands.forEach((command) => command.kill('SIGKILL'))
    await serverStopped
    runPython(['-m', 'dev.database', 'drop'], environment)
    rmSync(dataDirectory, { recursive: true })
  }
}

void (process.env.TEST_SERVER_URL ? runCommand({}) : runWithNewServer()).then((exitCode) => process.exit(exitCode))
