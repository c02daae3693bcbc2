import { computed, observable } from '@legendapp/state'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { AppState } from 'react-native'

import { getServices } from './services'

const hasNetwork$ = observable(true)

/** Set by the HTTP client after each request. */
export const isServerReachable$ = observable(true)

/** Stays true while iOS reports `inactive`, as it does under an alert or the control centre. */
export const isInForeground$ = observable(true)

export const isOnline$ = computed(() => hasNetwork$.get() && isServerReachable$.get())

export function watchConnectivity(): void {
  hasNetwork$.set(true)
  isServerReachable$.set(true)
  isInForeground$.set(AppState.currentState !== 'background')
  AppState.addEventListener('change', (state) => isInForeground$.set(state !== 'background'))
  getServices().subscribeToNetwork((isConnected) => {
    hasNetwork$.set(isConnected)
    if (isConnected) isServerReachable$.set(true)
  })
  onlineManager.setEventListener((setOnline) => {
    setOnline(isOnline$.get())
    return isOnline$.onChange(({ value }) => setOnline(value))
  })
  focusManager.setEventListener((setFocused) => isInForeground$.onChange(({ value }) => setFocused(value)))
}
