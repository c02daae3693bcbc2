import { getAdapter, AxiosError } from 'axios'
import { Pressable, TextInput } from 'react-native'

import { createTestFiles } from './testFiles'

import { createFakeBilling } from '../billing/fakeBilling'

function createMemoryStorage() {
  const values = new Map()
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: (key) => values.delete(key),
    clear: () => values.clear(),
  }
}

function TestDateTimePicker({ value, onChange, onClose }) {
  const pickValue = (newValue) => {
    onChange(newValue)
    onClose()
  }
  return <TextInput testID="date-time-picker" value={value} onChangeText={pickValue} />
}

function TestPinMap({ center, onPinChange }) {
  return <Pressable testID="pin-map" onPress={() => onPinChange?.(center)} />
}

/** Returns the services of a test phone, and the functions that simulate network, socket and push events. */
export function createTestDevice({ httpAdapter = getAdapter('http'), ...overrides }) {
  const state = { isConnected: true, socket: null, networkListener: null, pushListeners: new Set() }

  const services = {
    apiOrigin: 'https://example.com',
    httpAdapter: async (config) => {
      if (!state.isConnected) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)
      return httpAdapter(config)
    },
    secureStorage: createMemoryStorage(),
    deviceStorage: createMemoryStorage(),
    userStorage: createMemoryStorage(),
    openSocket: () => (state.socket = { close: () => {} }),
    subscribeToNetwork: (listener) => {
      state.networkListener = listener
      listener(state.isConnected)
    },
    confirmAction: jest.fn(async () => true),
    paymentBrowser: { open: jest.fn(async () => {}), close: jest.fn() },
    shareFile: jest.fn(async () => {}),
    files: createTestFiles(),
    scheduleBackgroundTask: jest.fn(),
    DateTimePicker: TestDateTimePicker,
    PinMap: TestPinMap,
    push: {
      register: async () => {},
      onMessage: (listener) => {
        state.pushListeners.add(listener)
        return () => state.pushListeners.delete(listener)
      },
    },
    billing: createFakeBilling(),
    ...overrides,
  }

  return {
    services,
    setConnected(isConnected) {
      state.isConnected = isConnected
      state.networkListener?.(isConnected)
    },
    emitLiveUpdate: (topic) => state.socket.onmessage({ data: JSON.stringify({ topic }) }),
    emitPush: (message) => state.pushListeners.forEach((listener) => listener(message)),
  }
}
