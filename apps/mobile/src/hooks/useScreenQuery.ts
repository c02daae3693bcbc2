import type { UseQueryResult } from '@tanstack/react-query'
import { useState } from 'react'

import { useIsOnline } from './useConnection'

export type ScreenQuery<Data> = Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch(): Promise<unknown> }

/** Cached data stays `ready` under an error or while offline. */
export type ScreenStatus = 'ready' | 'loading' | 'offline' | 'error'

export function useScreenStatus(query: ScreenQuery<unknown>): ScreenStatus {
  const isOnline = useIsOnline()
  if (query.data !== undefined) return 'ready'
  if (!isOnline) return 'offline'
  return query.error ? 'error' : 'loading'
}

/** Returns the props of a RefreshControl. It spins only for a pull, not for a live update. */
export function usePullToRefresh(query: ScreenQuery<unknown> | undefined) {
  const isOnline = useIsOnline()
  const [isRefreshing, setIsRefreshing] = useState(false)

  async function refreshQuery(): Promise<void> {
    setIsRefreshing(true)
    await query?.refetch()
    setIsRefreshing(false)
  }

  return { refreshing: isRefreshing && isOnline, onRefresh: refreshQuery }
}
