import type { Schema } from '../../src/lib/api/types'

export const ALBUMS_PATH = '/sites/{site_id}/albums'
export const PHOTOS_PATH = '/sites/{site_id}/albums/{album_id}/photos'

export function buildAlbum(fields: Partial<Schema<'Album'>> = {}): Schema<'Album'> {
  return {
    id: 'album-1',
    site_id: 'site-1',
    title: 'Nossas fotos',
    style: 'mosaic',
    is_default: true,
    photo_count: 0,
    cover: null,
    cover_photo_id: null,
    ...fields,
  }
}

export function buildPhoto(fields: Partial<Schema<'Photo'>> = {}): Schema<'Photo'> {
  return {
    id: 'photo-1',
    album_id: 'album-1',
    url: '/media/photo.jpg',
    width: 1600,
    height: 1200,
    placeholder: '',
    renditions: [],
    caption: '',
    source: 'upload',
    created_at: '2027-01-10T12:00:00Z',
    edit: null,
    original: null,
    ...fields,
  }
}

export function buildPhotos(count: number): Schema<'Photo'>[] {
  return Array.from({ length: count }, (_, index) => buildPhoto({ id: `photo-${index + 1}` }))
}

export function buildUploadedImage(): Schema<'UploadedMedia'> {
  const { url, width, height, placeholder, renditions } = buildPhoto()
  const audioFields = { title: '', artist: '', duration_seconds: 0 }
  return { id: 'media-1', kind: 'image', url, width, height, placeholder, renditions, ...audioFields }
}
