import { AxiosError } from 'axios'

import { isOnline$ } from '@/lib/connectivity'
import { isSignedIn$, startSession } from '@/lib/session'
import { startApp } from '@/startApp'

import { createInMemoryAdapter } from '../../../dev/inMemoryApi/adapter'
import { buildErrorResponse } from '../../../dev/inMemoryApi/InMemoryApi'
import { buildUser, createInMemoryApi, TOKENS } from '../../../dev/inMemoryApi/records'
import { createTestDevice } from '../../../dev/testing/testServices'
import { signOut } from './auth'
import { sendRequest, shareUrl } from './request'

const NEW_TOKENS = { access: 'access-2', refresh: 'refresh-2' }

function startWithExpiredToken() {
  const api = createInMemoryApi()
  api.addRoute('get', '/me', ({ headers }) =>
    headers.Authorization === `Bearer ${NEW_TOKENS.access}`
      ? { status: 200, body: buildUser() }
      : buildErrorResponse(401, 'token_not_valid'),
  )
  const { services } = createTestDevice({ httpAdapter: createInMemoryAdapter(api) })
  startApp(services)
  startSession(TOKENS)
  return { api, services }
}

const fetchUser = () => sendRequest('get', '/me', {})

test('simultaneous requests with an expired token share one refresh', async () => {
  const { api } = startWithExpiredToken()
  api.respond('post', '/auth/refresh', () => NEW_TOKENS)

  const users = await Promise.all([fetchUser(), fetchUser()])

  expect(users).toEqual([buildUser(), buildUser()])
  expect(api.listRequests('post', '/auth/refresh')).toHaveLength(1)
})

test('a refused refresh signs the user out', async () => {
  startWithExpiredToken().api.fail('post', '/auth/refresh', 401, 'session_expired')

  await expect(fetchUser()).rejects.toMatchObject({ code: 'session_expired' })

  expect(isSignedIn$.get()).toBe(false)
})

test.each([500, 502, 503])('a refresh that meets status %i keeps the user signed in', async (status) => {
  startWithExpiredToken().api.fail('post', '/auth/refresh', status, 'unknown')

  await expect(fetchUser()).rejects.toMatchObject({ status })

  expect(isSignedIn$.get()).toBe(true)
})

test('an unreachable server puts the app offline', async () => {
  startApp(
    createTestDevice({
      httpAdapter: (config) => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)),
    }).services,
  )

  await expect(fetchUser()).rejects.toMatchObject({ code: 'offline' })

  expect(isOnline$.get()).toBe(false)
})

test('a write times out after 20 seconds', async () => {
  const httpAdapter = jest.fn((config) => Promise.reject(new AxiosError('Timeout', AxiosError.ECONNABORTED, config)))
  startApp(createTestDevice({ httpAdapter }).services)

  await expect(sendRequest('patch', '/me', { body: { name: 'Ana' } })).rejects.toMatchObject({ code: 'timeout' })

  expect(httpAdapter.mock.calls[0][0].timeout).toBe(20_000)
})

test("a refused download rejects with the server's error code", async () => {
  const { status, body } = buildErrorResponse(429, 'throttled')
  const data = new TextEncoder().encode(JSON.stringify(body)).buffer
  const httpAdapter = (config) => {
    const response = { status, config, data, headers: { 'content-type': 'application/json' } }
    return Promise.reject(new AxiosError('Status 429', AxiosError.ERR_BAD_REQUEST, config, null, response))
  }
  startApp(createTestDevice({ httpAdapter }).services)

  await expect(shareUrl('/export', 'guests.csv')).rejects.toMatchObject({ code: 'throttled' })
})

test("signing out clears the user's storage", async () => {
  const { services } = startWithExpiredToken()
  services.userStorage.setItem('cache', 'guests')

  await signOut()

  expect([services.userStorage.getItem('cache'), services.secureStorage.getItem('tokens')]).toEqual([null, null])
})
