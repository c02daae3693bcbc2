import { QueryClientProvider } from '@tanstack/react-query'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Image } from 'expo-image'
import * as Reanimated from 'react-native-reanimated'

import { queryClient } from '@/lib/queryClient'
import { startApp } from '@/startApp'

import { buildPresentation, buildTextNode } from '../../../dev/inMemoryApi/layoutRecords'
import { createTestDevice } from '../../../dev/testing/testServices'
import LayoutHero from './LayoutHero'

const PRESENTATION = buildPresentation([
  buildTextNode('Ana e Leo'),
  buildTextNode('RSVP', { kind: 'action', role: 'caption' }),
])

async function renderHero({ isMotionReduced = false, prefetch = Promise.resolve(true), ...props } = {}) {
  jest.spyOn(Reanimated, 'useReducedMotion').mockReturnValue(isMotionReduced)
  jest.spyOn(Image, 'prefetch').mockReturnValue(prefetch)
  startApp(createTestDevice({}).services)
  render(
    <QueryClientProvider client={queryClient}>
      <LayoutHero presentation={PRESENTATION} cover={null} height={640} {...props} />
    </QueryClientProvider>,
  )
  await act(() => jest.advanceTimersByTimeAsync(10))
}

const querySkipButton = () => screen.queryByRole('button', { name: 'Skip intro' })

beforeEach(() => jest.useFakeTimers())
afterEach(() => {
  queryClient.clear()
  jest.useRealTimers()
})

test('the intro ends by itself', async () => {
  await renderHero()
  expect(querySkipButton()).toBeVisible()

  await act(() => jest.advanceTimersByTimeAsync(PRESENTATION.scene.intro_duration))

  expect(querySkipButton()).toBeNull()
})

test('the intro is skipped when its artwork times out', async () => {
  await renderHero({ prefetch: new Promise(() => {}) })

  await act(() => jest.advanceTimersByTimeAsync(4000))

  expect(querySkipButton()).toBeNull()
})

test('a tap skips the intro', async () => {
  await renderHero()

  fireEvent.press(querySkipButton())

  expect(querySkipButton()).toBeNull()
})

test('reduced motion shows the names with no intro', async () => {
  await renderHero({ isMotionReduced: true })

  expect(screen.getByRole('heading', { name: 'Ana e Leo' })).toBeVisible()
  expect(querySkipButton()).toBeNull()
})

test("the scene's button calls onAction", async () => {
  const onAction = jest.fn()
  await renderHero({ isMotionReduced: true, onAction })

  fireEvent.press(screen.getByRole('button', { name: 'RSVP' }))

  expect(onAction).toHaveBeenCalledTimes(1)
})
