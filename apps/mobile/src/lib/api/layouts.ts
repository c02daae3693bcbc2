import { queryOptions } from '@tanstack/react-query'

import type { Language } from '@/i18n/translations'
import { TRANSIENT_QUERY } from '@/lib/queryClient'

import { fetchAllPages, sendRequest } from './request'
import type { Schema } from './types'

export type Design = Schema<'Design'>
export type DesignLayout = Schema<'DesignLayout'>
export type Presentation = Schema<'Presentation'>
export type SceneNode = Schema<'SceneNode'>

export function buildDesignsQuery(locale: Language) {
  return queryOptions({
    queryKey: ['designs', locale],
    queryFn: () => fetchAllPages('/designs', { query: { locale } }),
  })
}

export function buildBannerQuery(siteId: string) {
  return queryOptions({
    queryKey: ['site', siteId, 'banner'],
    queryFn: () => sendRequest('get', '/sites/{site_id}/banner', { params: { site_id: siteId } }),
  })
}

export function buildLayoutPreviewQuery(siteId: string, layoutId: string) {
  const params = { site_id: siteId, layout_id: layoutId }
  return queryOptions({
    queryKey: ['site', siteId, 'layout-preview', layoutId],
    queryFn: () => sendRequest('get', '/sites/{site_id}/layouts/{layout_id}/preview', { params }),
    ...TRANSIENT_QUERY,
  })
}

export function chooseLayout(siteId: string, layoutId: string): Promise<Schema<'Site'>> {
  return sendRequest('put', '/sites/{site_id}/layout', { params: { site_id: siteId }, body: { layout_id: layoutId } })
}
