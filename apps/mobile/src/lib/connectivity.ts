import { computed, observable } from '@legendapp/state'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { AppState } from 'react-native'

import { getServices } from './services'

const hasNetwork$ = observable(true)

/** Set by the HTTP client after each request. */
export const isServerReachable$ = observable(true)

export const isOnline$ = computed(() => hasNetwork$.get() && isServerReachable$.get())

export function watchConnectivity(): void {
  hasNetwork$.set(true)
  isServerReachable$.set(true)
  getServices().subscribeToNetwork((isConnected) => {
    hasNetwork$.set(isConnected)
    if (isConnected) isServerReachable$.set(true)
  })
  onlineManager.setEventListener((setOnline) => {
    setOnline(isOnline$.get())
    return isOnline$.onChange(({ value }) => setOnline(value))
  })
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'))
    return () => subscription.remove()
  })
}
