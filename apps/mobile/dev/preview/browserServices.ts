import type { KeyValueStorage, Services } from '@/lib/services'

import { createFakeBilling, type PurchaseOutcome } from '../billing/fakeBilling'
import BrowserDateTimePicker from './BrowserDateTimePicker'
import { createBrowserFiles } from './browserFiles'
import SketchMap from './SketchMap'

const API_ORIGIN_KEY = 'preview.apiOrigin'

/** The address comes from `?api=` and is remembered, since navigation drops the query. */
function getApiOrigin(): string {
  const apiOrigin = new URLSearchParams(location.search).get('api')
  if (apiOrigin) localStorage.setItem(API_ORIGIN_KEY, apiOrigin)
  return localStorage.getItem(API_ORIGIN_KEY) ?? 'http://localhost:8000'
}

function openLocalStorage(id: string): KeyValueStorage {
  return {
    getItem: (key) => localStorage.getItem(`${id}.${key}`),
    setItem: (key, value) => localStorage.setItem(`${id}.${key}`, value),
    removeItem: (key) => localStorage.removeItem(`${id}.${key}`),
    clear: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(`${id}.`))
        .forEach((key) => localStorage.removeItem(key)),
  }
}

/** `preview.billingOutcome` selects the state of the Purchase screen. */
function createPreviewBilling(): Services['billing'] {
  const outcome = localStorage.getItem('preview.billingOutcome') ?? 'success'
  return outcome === 'unavailable' ? null : createFakeBilling(outcome as PurchaseOutcome)
}

export function createBrowserServices(): Services {
  return {
    apiOrigin: getApiOrigin(),
    secureStorage: openLocalStorage('secure'),
    deviceStorage: openLocalStorage('device'),
    userStorage: openLocalStorage('user'),
    openSocket: (url) => new WebSocket(url),
    subscribeToNetwork: (listener) => {
      addEventListener('online', () => listener(true))
      addEventListener('offline', () => listener(false))
    },
    confirmAction: async ({ title, message }) => confirm(`${title}\n\n${message}`),
    shareFile: async ({ name, bytes, mimeType }) => {
      const href = URL.createObjectURL(new Blob([bytes as BlobPart], { type: mimeType }))
      Object.assign(document.createElement('a'), { href, download: name }).click()
    },
    paymentBrowser: { open: async (url) => void window.open(url), close: () => {} },
    files: createBrowserFiles(),
    scheduleBackgroundTask: () => {},
    DateTimePicker: BrowserDateTimePicker,
    PinMap: SketchMap,
    push: null,
    billing: createPreviewBilling(),
  }
}
