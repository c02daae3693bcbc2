import { queryOptions } from '@tanstack/react-query'

import { fetchAllPages, sendRequest } from './request'
import type { Schema } from './types'

export type Tip = Schema<'Tip'>
export type TipInput = Schema<'TipInputRequest'>

export function buildStoryQuery(siteId: string) {
  return queryOptions({
    queryKey: ['site', siteId, 'story'],
    queryFn: () => sendRequest('get', '/sites/{site_id}/story', { params: { site_id: siteId } }),
  })
}

export function updateStory(siteId: string, body: Schema<'StoryRequest'>) {
  return sendRequest('put', '/sites/{site_id}/story', { params: { site_id: siteId }, body })
}

export function buildCoverQuery(siteId: string) {
  return queryOptions({
    queryKey: ['site', siteId, 'cover'],
    queryFn: () => sendRequest('get', '/sites/{site_id}/cover', { params: { site_id: siteId } }),
  })
}

export function setCover(siteId: string, mediaId: string | null) {
  return sendRequest('put', '/sites/{site_id}/cover', { params: { site_id: siteId }, body: { media_id: mediaId } })
}

export function buildTipsQuery(siteId: string) {
  return queryOptions({
    queryKey: ['tips', siteId],
    queryFn: () => fetchAllPages('/sites/{site_id}/tips', { params: { site_id: siteId } }),
  })
}

export function createTip(siteId: string, body: TipInput, idempotencyKey: string): Promise<Tip> {
  return sendRequest('post', '/sites/{site_id}/tips', { params: { site_id: siteId }, body, idempotencyKey })
}

export function updateTip(siteId: string, tipId: string, body: Partial<TipInput>): Promise<Tip> {
  return sendRequest('patch', '/sites/{site_id}/tips/{tip_id}', { params: { site_id: siteId, tip_id: tipId }, body })
}

export function deleteTip(siteId: string, tipId: string): Promise<void> {
  return sendRequest('delete', '/sites/{site_id}/tips/{tip_id}', { params: { site_id: siteId, tip_id: tipId } })
}

export function reorderTips(siteId: string, ids: string[]): Promise<void> {
  return sendRequest('put', '/sites/{site_id}/tips/order', { params: { site_id: siteId }, body: { ids } })
}
