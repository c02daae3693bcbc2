import { execFileSync, spawnSync } from 'node:child_process'
import path from 'node:path'

export const ROOT_DIRECTORY = path.resolve(__dirname, '..')
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server')

export type Environment = Record<string, string>

const DEV_SETTINGS: Environment = { DJANGO_SETTINGS_MODULE: 'dev.settings', PYTHONUNBUFFERED: '1' }

/** Runs Python in the server's environment, and exits with its status when it fails. */
export function runPython(args: string[], environment: Environment = {}): void {
  const { status, error } = spawnSync('poetry', ['run', 'python', ...args], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...DEV_SETTINGS, ...environment },
    stdio: 'inherit',
  })
  if (error) console.error(`poetry could not start (${error.message}). README.md lists the prerequisites.`)
  if (status !== 0) process.exit(status ?? 1)
}

/** Runs a management command and returns its standard output. Throws when it fails. */
export function runManagementCommand(args: string[]): string {
  return execFileSync('poetry', ['run', 'python', 'manage.py', ...args], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...DEV_SETTINGS },
    encoding: 'utf8',
  })
}

export function prepareDatabase(environment: Environment): void {
  runPython(['-m', 'dev.database', 'create'], environment)
  runPython(['manage.py', 'migrate', '--verbosity', '0'], environment)
}

export function seedDemo(environment: Environment): void {
  runPython(['manage.py', 'seed_demo'], environment)
}

/** Describes a long-running server process for `concurrently`. */
export function describeServerProcess(name: string, command: string, environment: Environment) {
  return { name, command: `poetry run ${command}`, cwd: SERVER_DIRECTORY, env: { ...DEV_SETTINGS, ...environment } }
}

// With the default keep-alive timeout, 5 seconds, a busy Node client reuses a connection that the server has closed.
export const API_COMMAND = 'uvicorn dev.asgi:application --log-level warning --lifespan off --timeout-keep-alive 600'
export const WORKER_COMMAND = 'celery --quiet --app config worker --queues celery,mail --pool threads --concurrency 3'
export const BEAT_COMMAND = 'celery --quiet --app config beat'
