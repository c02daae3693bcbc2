import { readdirSync } from 'node:fs'
import { globalAgent } from 'node:http'
import path from 'node:path'

import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { ExpoRoot } from 'expo-router'
import WebSocket from 'ws'

import { queryClient } from '@/lib/queryClient'
import { assistedSiteId$ } from '@/lib/session'
import { startApp } from '@/startApp'

import { createInMemoryAdapter } from '../inMemoryApi/adapter'
import { createInMemoryApi, TOKENS } from '../inMemoryApi/records'
import { SERVER_URL } from '../testServer/api'
import { createTestDevice } from './testServices'

const ROUTE_DIRECTORY = path.join(__dirname, '../../app')

// Stands in for Metro's require.context. expo-router's testing library would also replace Reanimated's mock.
const routeContext = Object.assign((key) => jest.requireActual(path.join(ROUTE_DIRECTORY, key)), {
  keys: () =>
    readdirSync(ROUTE_DIRECTORY, { recursive: true })
      .filter((name) => name.endsWith('.tsx'))
      .map((name) => `./${name}`),
})

const webSockets = []

function openSocket(url) {
  const socket = new WebSocket(url).on('error', () => {})
  webSockets.push(socket)
  return socket
}

// Cache timers, refetches and closing handshakes outlive the last test, and would keep Jest's worker from exiting.
afterAll(async () => {
  queryClient.clear()
  webSockets.forEach((socket) => socket.terminate())
  const requestSockets = Object.values(globalAgent.sockets).flat()
  const closings = requestSockets.map((socket) => new Promise((resolve) => socket.once('close', resolve)))
  globalAgent.destroy()
  // A request that rejects after Jest's teardown sets the exit code to 1.
  await Promise.all(closings)
  await new Promise((resolve) => setTimeout(resolve))
})

async function launchApp(device, url) {
  queryClient.clear()
  assistedSiteId$.set(null)
  startApp(device.services)
  render(<ExpoRoot context={routeContext} location={url} />)
  await act(async () => {})
}

async function openApp(url, tokens, services) {
  const device = createTestDevice(services)
  if (tokens) device.services.secureStorage.setItem('tokens', JSON.stringify(tokens))
  await launchApp(device, url)
  return {
    services: device.services,
    setConnected: (isConnected) => act(async () => device.setConnected(isConnected)),
    emitLiveUpdate: (topic) => act(async () => device.emitLiveUpdate(topic)),
    emitPush: (message) => act(async () => device.emitPush(message)),
    /** Kills the app and opens it again with the same storage. */
    async restart(newUrl = url) {
      screen.unmount()
      await launchApp(device, newUrl)
    },
  }
}

/** Opens the real routes at `url`, in English, on the in-memory API. */
export function renderApp(url, { api = createInMemoryApi(), isSignedIn = true, services = {} } = {}) {
  return openApp(url, isSignedIn ? TOKENS : null, { httpAdapter: createInMemoryAdapter(api), ...services })
}

/** Opens the real routes at `url`, in English, on the running Django server, signed in as `account` when given. */
export async function renderAppOnServer(url, { account = null, services = {} } = {}) {
  await account?.api.patch('/me', { locale: 'en' })
  return openApp(url, account?.tokens, { apiOrigin: SERVER_URL, openSocket, ...services })
}

export async function pressButton(name, role = 'button') {
  const button = await screen.findByRole(role, { name, disabled: false })
  await act(async () => fireEvent.press(button))
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label)
  await act(async () => fireEvent.changeText(field, text))
}

export async function pickDateTime(label, value) {
  await pressButton(label)
  await act(async () => fireEvent.changeText(screen.getByTestId('date-time-picker'), value))
}
