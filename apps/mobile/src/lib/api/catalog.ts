import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query'

import { TRANSIENT_QUERY } from '@/lib/queryClient'

import { fetchAllPages, sendRequest } from './request'
import type { QueryParams, Schema } from './types'

export type CatalogIdea = Schema<'CatalogIdea'>
export type CatalogIdeaDetail = Schema<'CatalogIdeaDetail'>
export type GiftCategory = Schema<'CatalogCategory'>['id']
export type Picture = Schema<'Picture'>
export type Localization = NonNullable<QueryParams<'get', '/catalog'>>
export type IdeaFilters = NonNullable<QueryParams<'get', '/catalog-ideas'>>

const IDEA_PAGE_SIZE = 30
// The catalogue changes only with a release of the server, so it has no live topic.
const CATALOG_QUERY = { staleTime: 3_600_000 }

export function buildCatalogQuery(query: Localization) {
  return queryOptions({
    ...CATALOG_QUERY,
    queryKey: ['catalog', query],
    queryFn: () => sendRequest('get', '/catalog', { query }),
  })
}

export function buildIdeasQuery(filters: IdeaFilters) {
  return infiniteQueryOptions({
    ...CATALOG_QUERY,
    ...TRANSIENT_QUERY,
    queryKey: ['catalog', 'ideas', filters],
    queryFn: ({ pageParam: page }) =>
      sendRequest('get', '/catalog-ideas', { query: { ...filters, page, page_size: IDEA_PAGE_SIZE } }),
    initialPageParam: 1,
    getNextPageParam: (lastPage, pages) => (lastPage.next ? pages.length + 1 : undefined),
  })
}

export function buildIdeaQuery(ideaId: string, query: Localization) {
  return queryOptions({
    ...CATALOG_QUERY,
    ...TRANSIENT_QUERY,
    queryKey: ['catalog', 'idea', ideaId, query],
    queryFn: () => sendRequest('get', '/catalog-ideas/{idea_id}', { params: { idea_id: ideaId }, query }),
  })
}

export function buildPicturesQuery(category: GiftCategory) {
  return queryOptions({
    ...CATALOG_QUERY,
    ...TRANSIENT_QUERY,
    queryKey: ['catalog', 'pictures', category],
    queryFn: () => fetchAllPages('/catalog-pictures', { query: { category } }),
  })
}
