import { observable } from '@legendapp/state'

import type { components } from '@/generated/api'

import { restorePersistentStates } from './persistentState'
import { queryClient } from './queryClient'
import { getServices } from './services'

type TokenPair = components['schemas']['TokenPair']

const TOKENS_KEY = 'tokens'

export const isSignedIn$ = observable(false)

/** The site whose editors a staff member has open under assisted setup. */
export const assistedSiteId$ = observable<string | null>(null)

let tokens: TokenPair | null = null

export function getTokens(): TokenPair | null {
  return tokens
}

export function restoreSession(): void {
  tokens = JSON.parse(getServices().secureStorage.getItem(TOKENS_KEY) ?? 'null')
  isSignedIn$.set(tokens !== null)
}

export function saveTokens(newTokens: TokenPair): void {
  tokens = newTokens
  getServices().secureStorage.setItem(TOKENS_KEY, JSON.stringify(newTokens))
}

export function startSession(newTokens: TokenPair): void {
  clearUserData()
  saveTokens(newTokens)
  isSignedIn$.set(true)
}

export function endSession(): void {
  tokens = null
  getServices().secureStorage.removeItem(TOKENS_KEY)
  isSignedIn$.set(false)
  clearUserData()
}

function clearUserData(): void {
  assistedSiteId$.set(null)
  queryClient.clear()
  getServices().userStorage.clear()
  restorePersistentStates()
}
