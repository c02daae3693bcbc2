import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { type ScreenQuery, useScreenStatus } from '@/hooks/useScreenQuery'

import EmptyState from './EmptyState'
import ErrorState from './ErrorState'
import ListSkeleton from './ListSkeleton'
import SkeletonGroup from './SkeletonGroup'

export interface QueryContentProps<Data> {
  query: ScreenQuery<Data>
  /** The real shape of the content; a list by default. */
  skeleton?: ReactNode
  children(data: Data): ReactNode
}

export default function QueryContent<Data>({ query, skeleton = <ListSkeleton />, children }: QueryContentProps<Data>) {
  const { t } = useTranslation()

  switch (useScreenStatus(query)) {
    case 'ready':
      return children(query.data as Data)
    case 'loading':
      return <SkeletonGroup>{skeleton}</SkeletonGroup>
    case 'offline':
      return (
        <EmptyState
          icon="cloud-offline-outline"
          tone="neutral"
          title={t('common.offline.title')}
          message={t('common.offline.message')}
        />
      )
    case 'error':
      return <ErrorState error={query.error} onRetry={() => void query.refetch()} />
  }
}
