import type { ReactNode } from 'react'

import type { ScreenQuery } from '@/hooks/useScreenQuery'

import NotFoundState from './NotFoundState'
import Screen from './Screen'
import type { ScreenFrameProps } from './ScreenFrame'

interface LoadedScreenProps<Data> extends Pick<ScreenFrameProps, 'title' | 'kind'> {
  /** Null data means that the record does not exist. */
  query: ScreenQuery<Data | null>
  skeleton?: ReactNode
  children(data: Data): ReactNode
}

/** Waits for the data that a whole screen, such as a form, needs before it can mount. */
export default function LoadedScreen<Data>({ query, children, ...screen }: LoadedScreenProps<Data>) {
  if (query.data !== undefined && query.data !== null) return children(query.data)
  return (
    <Screen {...screen} query={query}>
      {() => <NotFoundState />}
    </Screen>
  )
}
