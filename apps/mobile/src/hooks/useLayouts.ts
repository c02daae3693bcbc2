import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import type { Language } from '@/i18n/translations'
import { buildBannerQuery, buildDesignsQuery, buildLayoutPreviewQuery, chooseLayout } from '@/lib/api/layouts'

import { useApiMutation } from './useApiMutation'
import { useSite } from './useSite'

function useDesignsQueryOptions() {
  return buildDesignsQuery(useTranslation().i18n.language as Language)
}

export function useDesigns() {
  return useQuery(useDesignsQueryOptions())
}

/** Resolves to null if no design has the layout `layoutId`. */
export function useDesignOfLayout(layoutId: string) {
  return useQuery({
    ...useDesignsQueryOptions(),
    select: (designs) => designs.find((design) => design.layouts.some(({ id }) => id === layoutId)) ?? null,
  })
}

export function useBanner() {
  return useQuery(buildBannerQuery(useSite().id))
}

/** Keeps the previous palette on the screen while the next one loads. */
export function useLayoutPreview(layoutId: string) {
  return useQuery({ ...buildLayoutPreviewQuery(useSite().id, layoutId), placeholderData: keepPreviousData })
}

export function useChooseLayout() {
  const site = useSite()
  return useApiMutation(['site'], (layoutId: string) => chooseLayout(site.id, layoutId))
}
