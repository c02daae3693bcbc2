import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { router } from 'expo-router'
import { AccessibilityInfo, AppState, Platform } from 'react-native'

import { createInMemoryApi } from '../../../dev/inMemoryApi/records'
import { fillField, pressButton, renderApp } from '../../../dev/testing/renderApp'

async function openEvents() {
  const api = createInMemoryApi()
  api.setRows('/sites/{site_id}/events', [])
  await renderApp('/events', { api })
}

function changeAppState(state) {
  const changeListeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change')
  return act(async () => changeListeners.forEach(([, listener]) => listener(state)))
}

async function openWithSocket() {
  const openSocket = jest.fn(() => ({ close: jest.fn() }))
  await renderApp('/support', { services: { openSocket } })
  await waitFor(() => expect(openSocket).toHaveBeenCalledTimes(1))
  return openSocket
}

beforeEach(() => jest.clearAllMocks())

test('a double tap pushes one screen', async () => {
  await openEvents()
  const [button] = await screen.findAllByRole('button', { name: 'Add an event', disabled: false })

  await act(async () => fireEvent.press(button))
  await act(async () => fireEvent.press(button))

  expect(screen.getAllByLabelText('Venue', { includeHiddenElements: true })).toHaveLength(1)
})

test('the return key sends no second request during a save', async () => {
  const api = createInMemoryApi()
  api.stall('post', '/auth/code/request')
  await renderApp('/sign-in', { api, isSignedIn: false })
  await fillField('E-mail', 'ana@example.com')

  await act(async () => void fireEvent(screen.getByLabelText('E-mail'), 'submitEditing'))
  await act(async () => void fireEvent(screen.getByLabelText('E-mail'), 'submitEditing'))

  expect(api.listRequests('post', '/auth/code/request')).toHaveLength(1)
})

test('the socket closes when the app goes to the background', async () => {
  const openSocket = await openWithSocket()

  await changeAppState('background')

  expect(openSocket.mock.results[0].value.close).toHaveBeenCalled()
})

test('a new socket opens when the app returns to the foreground', async () => {
  const openSocket = await openWithSocket()

  await changeAppState('background')
  await changeAppState('active')

  await waitFor(() => expect(openSocket).toHaveBeenCalledTimes(2))
})

test("a field's error is announced only where aria-live has no effect", async () => {
  await renderApp('/events/new')

  await pressButton('Save')

  const announcements = AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text)
  expect(announcements.some((text) => text.startsWith('Venue: '))).toBe(Platform.OS === 'ios')
})

test('an open sheet does not cover the screen that a notification opens', async () => {
  await renderApp('/profile')
  await pressButton(/Language/)
  await screen.findByRole('radio', { name: 'Español' })

  await act(async () => router.navigate('/support'))

  expect(screen.queryByText('Español', { includeHiddenElements: true })).toBeNull()
})
