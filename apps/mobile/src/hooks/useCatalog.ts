import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import {
  buildCatalogQuery,
  buildIdeaQuery,
  buildIdeasQuery,
  buildPicturesQuery,
  type GiftCategory,
  type Localization,
} from '@/lib/api/catalog'
import type { CatalogFilters } from '@/lib/catalog'

import { useDebouncedValue } from './useDebouncedValue'
import { useSite } from './useSite'

const SEARCH_DELAY_MS = 200

function useLocalization(): Localization {
  const { language } = useTranslation().i18n
  return { locale: language, currency_code: useSite().currency_code } as Localization
}

export function useCatalog() {
  return useQuery(buildCatalogQuery(useLocalization()))
}

export function useCatalogIdeas(search: string, { category, priceRange }: CatalogFilters) {
  const settledSearch = useDebouncedValue(search.trim(), SEARCH_DELAY_MS)
  return useInfiniteQuery({
    ...buildIdeasQuery({ ...useLocalization(), search: settledSearch, category, ...priceRange }),
    placeholderData: keepPreviousData,
    select: ({ pages }) => ({ count: pages[0].count, ideas: pages.flatMap((page) => page.results) }),
  })
}

/** In the site's language, not the user's: the chosen title is what guests will read. */
export function useCatalogIdea(ideaId: string) {
  return useQuery(buildIdeaQuery(ideaId, { ...useLocalization(), locale: useSite().locale }))
}

export function useCatalogPictures(category: GiftCategory) {
  return useQuery(buildPicturesQuery(category))
}
