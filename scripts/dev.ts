/** Starts the whole product for development. Ctrl-C stops every process. */
import { mkdirSync } from 'node:fs'
import path from 'node:path'

import concurrently from 'concurrently'
import { lanNetworkSync } from 'lan-network'
import waitOn from 'wait-on'

import {
  API_COMMAND,
  BEAT_COMMAND,
  describeServerProcess,
  prepareDatabase,
  ROOT_DIRECTORY,
  seedDemo,
  SERVER_DIRECTORY,
  WORKER_COMMAND,
} from './server'

const API_PORT = Number(process.env.API_PORT ?? 8000)
const PHONE_PORT = API_PORT + 81
const PREVIEW_PORT = API_PORT + 82

const lanAddress = lanNetworkSync().address
const serverEnvironment = { PUBLIC_URL: `http://localhost:${API_PORT}`, EXTRA_API_HOSTNAMES: `127.0.0.1,${lanAddress}` }

function describeExpoProcess(name: string, options: string) {
  return {
    name,
    command: `expo start ${options}`,
    cwd: path.join(ROOT_DIRECTORY, 'apps/mobile/dev', name),
    env: {
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      API_ORIGIN: `http://${lanAddress}:${API_PORT}`,
    },
  }
}

function printAddresses(): void {
  console.log(`
  Convidalia is running. Ctrl-C stops it.

  App preview    http://localhost:${PREVIEW_PORT}/?api=http://localhost:${API_PORT}
  Demo site      http://marina-e-tomas.localhost:${API_PORT}
  API            http://localhost:${API_PORT}/api  (from a phone: http://${lanAddress}:${API_PORT}/api)
  Phone bundle   http://${lanAddress}:${PHONE_PORT}  (open it in a development build)
  Test logins    server/dev/README.md
`)
}

prepareDatabase(serverEnvironment)
seedDemo(serverEnvironment)
mkdirSync(path.join(SERVER_DIRECTORY, 'var'), { recursive: true })

const { result } = concurrently(
  [
    describeServerProcess('api', `${API_COMMAND} --reload --host 0.0.0.0 --port ${API_PORT}`, serverEnvironment),
    describeServerProcess('worker', WORKER_COMMAND, serverEnvironment),
    describeServerProcess('beat', BEAT_COMMAND, serverEnvironment),
    describeExpoProcess('phone', `--dev-client --port ${PHONE_PORT}`),
    describeExpoProcess('preview', `--web --port ${PREVIEW_PORT}`),
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
)

void waitOn({ resources: [API_PORT, PHONE_PORT, PREVIEW_PORT].map((port) => `tcp:127.0.0.1:${port}`) }).then(
  printAddresses,
)
result.then(
  () => process.exit(0),
  () => process.exit(1),
)
