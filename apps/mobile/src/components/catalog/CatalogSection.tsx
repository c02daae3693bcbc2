import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import GiftGridScreen, { type GiftSectionProps } from '@/components/gifts/GiftGridScreen'
import EmptyState from '@/components/screen/EmptyState'
import Button from '@/components/ui/Button'
import { useCatalogIdeas } from '@/hooks/useCatalog'
import { useActiveGiftItems } from '@/hooks/useGiftItems'
import { type CatalogFilters, getIdeaId } from '@/lib/catalog'

import CatalogToolbar from './CatalogToolbar'
import IdeaTile from './IdeaTile'

export default function CatalogSection({ frame, header }: GiftSectionProps) {
  const { t } = useTranslation()
  const [search, setSearch] = useState('')
  const [filters, setFilters] = useState<CatalogFilters>({})
  const ideasQuery = useCatalogIdeas(search, filters)
  const listedIdeaIds = new Set(useActiveGiftItems().data?.map((item) => getIdeaId(item.catalog_id ?? '')))
  const hasMore = ideasQuery.hasNextPage && !ideasQuery.isPlaceholderData

  function loadMore(): void {
    if (hasMore && !ideasQuery.isFetching) void ideasQuery.fetchNextPage()
  }

  function clearSearch(): void {
    setSearch('')
    setFilters({})
  }

  const toolbar = (
    <CatalogToolbar
      search={search}
      filters={filters}
      resultCount={ideasQuery.data?.count}
      onSearchChange={setSearch}
      onFiltersChange={setFilters}
    />
  )
  const emptyState = (
    <EmptyState
      icon="search-outline"
      title={t('gifts.catalog.empty.title')}
      message={t('gifts.catalog.empty.message')}
      action={{
        label: t('gifts.create'),
        needsConnection: true,
        onPress: () => router.push({ pathname: '/gift-items/new', params: { title: search.trim() } }),
      }}
    >
      <Button variant="text" label={t('gifts.catalog.empty.clear')} onPress={clearSearch} />
    </EmptyState>
  )
  const loadMoreButton = (
    <Button
      variant="muted"
      label={t('gifts.catalog.loadMore')}
      isLoading={ideasQuery.isFetchingNextPage}
      needsConnection
      onPress={loadMore}
    />
  )

  return (
    <GiftGridScreen
      frame={frame}
      header={
        <>
          {header}
          {toolbar}
        </>
      }
      query={ideasQuery}
      items={ideasQuery.data?.ideas}
      renderTile={(idea) => <IdeaTile idea={idea} isListed={listedIdeaIds.has(idea.id)} />}
      emptyState={emptyState}
      list={{ onEndReached: loadMore, ListFooterComponent: hasMore ? loadMoreButton : null }}
    />
  )
}
