/** Everything that differs between a phone, the browser preview and a test. The entry point hands it in. */
import type { AxiosAdapter } from 'axios'
import type { ComponentType } from 'react'

import type { FileServices } from './files'

import type { Billing } from './billing'

export interface KeyValueStorage {
  getItem(key: string): string | null
  setItem(key: string, value: string): void
  removeItem(key: string): void
  clear(): void
}

export type SecureStorage = Omit<KeyValueStorage, 'clear'>

export type Socket = Pick<WebSocket, 'onopen' | 'onmessage' | 'onclose' | 'onerror' | 'close'>

export interface Confirmation {
  title: string
  message: string
  confirmLabel: string
  cancelLabel: string
  isDestructive: boolean
}

export interface SharedFile {
  name: string
  bytes: Uint8Array
  mimeType: string
}

export interface DateTimePickerProps {
  mode: 'date' | 'time'
  /** `YYYY-MM-DD` or `HH:mm`, by `mode`; likewise `minimum` and the argument of `onChange`. */
  value: string
  minimum?: string
  locale: string
  onChange(value: string): void
  onClose(): void
}

export interface GeoPoint {
  lat: number
  lng: number
}

export interface PinMapProps {
  pin: GeoPoint | null
  /** Where the map opens while there is no pin. */
  center: GeoPoint
  /** Without it the map is a still picture. */
  onPinChange?(pin: GeoPoint): void
}

export type PushMessage = ({ type: 'message' } | { type: 'ticket'; ticketId: string }) & {
  /** True when the user tapped the system notification; false when it arrived in the foreground. */
  wasOpened: boolean
}

export interface Push {
  register(): Promise<void>
  onMessage(listener: (message: PushMessage) => void): () => void
}

/** The in-app browser that shows a payment page. */
export interface PaymentBrowser {
  open(url: string): Promise<void>
  close(): void
}

export interface Services {
  apiOrigin: string
  /** Replaces the network under axios. */
  httpAdapter?: AxiosAdapter
  secureStorage: SecureStorage
  /** Survives sign-out. */
  deviceStorage: KeyValueStorage
  /** Belongs to the signed-in user and is cleared at sign-out. */
  userStorage: KeyValueStorage
  openSocket(url: string): Socket
  subscribeToNetwork(listener: (isConnected: boolean) => void): void
  confirmAction(confirmation: Confirmation): Promise<boolean>
  shareFile(file: SharedFile): Promise<void>
  paymentBrowser: PaymentBrowser
  files: FileServices
  /** Asks the system to call `runTask` periodically while the app is in the background. */
  scheduleBackgroundTask(runTask: () => Promise<void>): void
  DateTimePicker: ComponentType<DateTimePickerProps>
  /** Fills its parent. Null where the platform has no map. */
  PinMap: ComponentType<PinMapProps> | null
  push: Push | null
  billing: Billing | null
}

let installedServices: Services | undefined

export function installServices(services: Services): void {
  installedServices = services
}

export function getServices(): Services {
  if (!installedServices) throw new Error('getServices was called before installServices.')
  return installedServices
}
