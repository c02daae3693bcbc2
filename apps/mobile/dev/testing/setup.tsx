/** Replaces native modules that have no implementation in Node. */
import 'react-native-gesture-handler/jestSetup'

import { timeoutManager } from '@tanstack/react-query'
import { configure } from '@testing-library/react-native'

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'))
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  // The mock's bezierFn returns no function.
  Easing: jest.requireActual('react-native-reanimated/src/Easing').Easing,
  useReducedMotion: () => true,
}))
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'))
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...jest.requireActual('@gorhom/bottom-sheet/mock') }))
jest.mock('expo-crypto', () => {
  const { randomBytes, randomUUID } = jest.requireActual('node:crypto')
  return { getRandomBytes: randomBytes, randomUUID }
})
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'BR' }],
  getCalendars: () => [{ timeZone: 'America/Recife' }],
}))
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (url) => `convidalia://${url}`,
  addEventListener: () => ({ remove: () => {} }),
}))
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true, loadAsync: async () => {} }))
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const screenLayout = { x: 0, y: 0, width: 390, height: 844 }
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => screenLayout,
    measureFirstChildLayout: () => screenLayout,
    measureItemLayout: () => ({ ...screenLayout, height: 70 }),
  }
})
jest.mock('react-native-enriched-html', () => {
  const { Text, View } = jest.requireActual('react-native')
  return { EnrichedText: Text, EnrichedTextInput: View }
})
jest.mock('expo-audio', () => {
  const { useState } = jest.requireActual('react')
  function useAudioPlayer() {
    const [playing, setPlaying] = useState(false)
    const [player] = useState({
      play: () => setPlaying(true),
      pause: () => setPlaying(false),
      replace: () => {},
      addListener: () => ({ remove: () => {} }),
    })
    return { ...player, playing }
  }
  return { useAudioPlayer, useAudioPlayerStatus: ({ playing }) => ({ playing }), setAudioModeAsync: async () => {} }
})
jest.mock('react-native-sortables', () => {
  const { View } = jest.requireActual('react-native')
  const Grid = ({ data, renderItem }) =>
    data.map((item, index) => <View key={item.id}>{renderItem({ item, index })}</View>)
  return { __esModule: true, default: { Grid, Handle: View, Touchable: View } }
})

configure({ asyncUtilTimeout: Number(process.env.ASYNC_TIMEOUT_MS ?? 60_000) })
// The app runs on real timers and responses, as on a phone, so tests wait for updates instead of wrapping each in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
})
// The cache's clean-up timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
})
