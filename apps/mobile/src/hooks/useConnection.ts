import { useSelector } from '@legendapp/state/react'
import { useEffect } from 'react'

import { httpClient } from '@/lib/api/httpClient'
import { connectLiveUpdates } from '@/lib/api/liveUpdates'
import { isInForeground$, isOnline$, isServerReachable$ } from '@/lib/connectivity'

import { useIsSignedIn } from './useUser'

const PROBE_INTERVAL_MS = 3000

export function useIsOnline(): boolean {
  return useSelector(isOnline$)
}

/** Holds the live connection while signed in, and probes an unreachable server until it answers. */
export function useServerConnection(): void {
  const isSignedIn = useIsSignedIn()
  const isOnline = useIsOnline()
  const isServerReachable = useSelector(isServerReachable$)
  const isInForeground = useSelector(isInForeground$)
  // The system can drop a suspended app's socket without a close event, so each return opens a new one.
  const needsSocket = isSignedIn && isOnline && isInForeground

  useEffect(() => (needsSocket ? connectLiveUpdates() : undefined), [needsSocket])

  useEffect(() => {
    if (isServerReachable || !isInForeground) return
    const timer = setInterval(() => void Promise.allSettled([httpClient.get('/support/status')]), PROBE_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [isServerReachable, isInForeground])
}
