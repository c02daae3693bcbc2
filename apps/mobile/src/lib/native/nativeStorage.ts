import { getRandomBytes } from 'expo-crypto'
import * as SecureStore from 'expo-secure-store'
import { createMMKV } from 'react-native-mmkv'

import type { KeyValueStorage, SecureStorage } from '@/lib/services'

const ENCRYPTION_KEY_NAME = 'storageEncryptionKey'
// 24 bytes are 32 characters of Base64, the longest key that MMKV takes for AES-256.
const ENCRYPTION_KEY_BYTE_COUNT = 24
// Background uploads read the keychain while the phone is locked.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItem(key, KEYCHAIN_OPTIONS) || null,
  setItem: (key, value) => SecureStore.setItem(key, value, KEYCHAIN_OPTIONS),
  // SecureStore deletes only asynchronously, which could erase a value that is written right afterwards.
  removeItem: (key) => SecureStore.setItem(key, '', KEYCHAIN_OPTIONS),
}

function getEncryptionKey(): string {
  const storedKey = secureStorage.getItem(ENCRYPTION_KEY_NAME)
  if (storedKey) return storedKey
  const newKey = btoa(String.fromCharCode(...getRandomBytes(ENCRYPTION_KEY_BYTE_COUNT)))
  secureStorage.setItem(ENCRYPTION_KEY_NAME, newKey)
  return newKey
}

export function openEncryptedStorage(id: string): KeyValueStorage {
  const mmkv = createMMKV({ id, encryptionKey: getEncryptionKey(), encryptionType: 'AES-256' })
  return {
    getItem: (key) => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: (key) => mmkv.remove(key),
    clear: () => mmkv.clearAll(),
  }
}
