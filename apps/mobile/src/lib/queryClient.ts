/** The one cache of server data. Each query key starts with the topic whose live update invalidates it. */
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import { QueryClient } from '@tanstack/react-query'
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client'

import { version } from '../../package.json'
import { getServices } from './services'

export type Topic =
  | 'account'
  | 'site'
  | 'events'
  | 'tips'
  | 'guests'
  | 'gifts'
  | 'payouts'
  | 'albums'
  | 'music'
  | 'messages'
  | 'tickets'
  | 'assistance'
  | 'finance'

/** Queries under this key draw on several topics, so every change invalidates them. */
export const SUMMARY_KEY = 'summary'

/** Spread into the options of a query that must not reach the disk: bank details, searches, short-lived results. */
export const TRANSIENT_QUERY = { meta: { isTransient: true }, gcTime: 60_000 }

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { staleTime: 30_000, gcTime: Infinity, retry: false },
    // A write fails at once while offline, instead of waiting unseen.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
})

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: {
      getItem: (key) => getServices().userStorage.getItem(key),
      setItem: (key, value) => getServices().userStorage.setItem(key, value),
      removeItem: (key) => getServices().userStorage.removeItem(key),
    },
  }),
  maxAge: Infinity,
  buster: version,
  dehydrateOptions: {
    shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isTransient,
    shouldDehydrateMutation: () => false,
  },
}

export async function invalidateTopics(topics: Topic[]): Promise<void> {
  await Promise.all([...topics, SUMMARY_KEY].map((topic) => queryClient.invalidateQueries({ queryKey: [topic] })))
}
