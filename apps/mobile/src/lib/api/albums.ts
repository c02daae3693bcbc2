import { queryOptions } from '@tanstack/react-query'

import limits from '@/generated/limits.json'
import { TRANSIENT_QUERY } from '@/lib/queryClient'

import { fetchAllPages, sendRequest } from './request'
import type { Schema } from './types'

export type Album = Schema<'Album'>
export type AlbumPhoto = Schema<'Photo'>
export type PublicAlbum = Schema<'PublicAlbum'>
export type PublicPhoto = Schema<'PublicPhoto'>
export type AlbumChanges = Schema<'PatchedAlbumChangeRequest'>
export type PhotoEdit = Schema<'PhotoEdit'>

export const MAX_ALBUM_COUNT = limits.site.maxAlbumCount
export const MAX_PHOTO_COUNT = limits.site.maxPhotoCount

export function buildAlbumsQuery(siteId: string) {
  return queryOptions({
    queryKey: ['albums', siteId],
    queryFn: () => fetchAllPages('/sites/{site_id}/albums', { params: { site_id: siteId } }),
  })
}

export function buildPhotosQuery(siteId: string, albumId: string) {
  return queryOptions({
    queryKey: ['albums', siteId, albumId],
    queryFn: () =>
      fetchAllPages('/sites/{site_id}/albums/{album_id}/photos', { params: { site_id: siteId, album_id: albumId } }),
  })
}

export function buildPublicPhotosQuery(slug: string, albumId: string) {
  return queryOptions({
    queryKey: ['guestAlbum', slug, albumId],
    queryFn: () =>
      fetchAllPages('/guest/sites/{slug}/albums/{album_id}/photos', { params: { slug, album_id: albumId } }),
  })
}

export function buildFilterThumbnailsQuery(siteId: string, photoId: string) {
  return queryOptions({
    queryKey: ['filterThumbnails', siteId, photoId],
    queryFn: () =>
      sendRequest('get', '/sites/{site_id}/photos/{photo_id}/filter-thumbnails', {
        params: { site_id: siteId, photo_id: photoId },
      }),
    staleTime: Infinity,
    ...TRANSIENT_QUERY,
  })
}

export function buildFilterPreviewQuery(siteId: string, photoId: string, filterId: PhotoEdit['filter_id']) {
  return queryOptions({
    queryKey: ['filterPreview', siteId, photoId, filterId],
    queryFn: () =>
      sendRequest('get', '/sites/{site_id}/photos/{photo_id}/filter-preview', {
        params: { site_id: siteId, photo_id: photoId },
        query: { filter_id: filterId },
      }),
    staleTime: Infinity,
    ...TRANSIENT_QUERY,
  })
}

export function createAlbum(siteId: string, body: Schema<'AlbumInputRequest'>, idempotencyKey: string): Promise<Album> {
  return sendRequest('post', '/sites/{site_id}/albums', { params: { site_id: siteId }, body, idempotencyKey })
}

export function updateAlbum(siteId: string, albumId: string, body: AlbumChanges): Promise<Album> {
  const params = { site_id: siteId, album_id: albumId }
  return sendRequest('patch', '/sites/{site_id}/albums/{album_id}', { params, body })
}

export function deleteAlbum(siteId: string, albumId: string): Promise<void> {
  return sendRequest('delete', '/sites/{site_id}/albums/{album_id}', { params: { site_id: siteId, album_id: albumId } })
}

export function reorderAlbums(siteId: string, ids: string[]): Promise<void> {
  return sendRequest('put', '/sites/{site_id}/albums/order', { params: { site_id: siteId }, body: { ids } })
}

export function addPhoto(siteId: string, albumId: string, body: Schema<'PhotoInputRequest'>): Promise<AlbumPhoto> {
  const params = { site_id: siteId, album_id: albumId }
  return sendRequest('post', '/sites/{site_id}/albums/{album_id}/photos', { params, body })
}

export function reorderPhotos(siteId: string, albumId: string, ids: string[]): Promise<void> {
  const params = { site_id: siteId, album_id: albumId }
  return sendRequest('put', '/sites/{site_id}/albums/{album_id}/photos/order', { params, body: { ids } })
}

export function deletePhotos(siteId: string, albumId: string, ids: string[]): Promise<void> {
  const params = { site_id: siteId, album_id: albumId }
  return sendRequest('post', '/sites/{site_id}/albums/{album_id}/photos/delete', { params, body: { ids } })
}

export function updateCaption(siteId: string, photoId: string, caption: string): Promise<AlbumPhoto> {
  const params = { site_id: siteId, photo_id: photoId }
  return sendRequest('patch', '/sites/{site_id}/photos/{photo_id}', { params, body: { caption } })
}

export function editPhoto(siteId: string, photoId: string, body: PhotoEdit): Promise<AlbumPhoto> {
  const params = { site_id: siteId, photo_id: photoId }
  return sendRequest('put', '/sites/{site_id}/photos/{photo_id}/edit', { params, body })
}
