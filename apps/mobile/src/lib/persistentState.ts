import { type Observable, observable } from '@legendapp/state'

import { getServices } from './services'

type StorageName = 'deviceStorage' | 'userStorage'

const restoreCallbacks: (() => void)[] = []
let hasStarted = false

/** Returns app state that survives a restart. Data from the server belongs in the query cache instead. */
export function createPersistentState<Value>(
  storageName: StorageName,
  key: string,
  initialValue: Value,
): Observable<Value> {
  const initialJson = JSON.stringify(initialValue)
  const state$ = observable<unknown>(JSON.parse(initialJson)) as Observable<object>
  const restoreState = () => state$.set(JSON.parse(getServices()[storageName].getItem(key) ?? initialJson))

  restoreCallbacks.push(restoreState)
  // Route modules load lazily, so a state can be created after start-up.
  if (hasStarted) restoreState()
  state$.onChange(() => getServices()[storageName].setItem(key, JSON.stringify(state$.peek())))
  return state$ as unknown as Observable<Value>
}

/** Reloads every persistent state from its storage: at start-up, and after the user's storage is cleared. */
export function restorePersistentStates(): void {
  hasStarted = true
  restoreCallbacks.forEach((restoreState) => restoreState())
}
