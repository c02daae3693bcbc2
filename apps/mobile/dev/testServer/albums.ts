import type { components } from '../../src/generated/api'
import type { TestCouple } from './api'

type Schemas = components['schemas']

/** A plain 120 x 90 PNG. */
export const SAMPLE_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAHgAAABaAQMAAABJzgCsAAAAA1BMVEXIeFpUnrE2AAAAFElEQVR42mNg' +
    'GAWjYBSMglEwGAEABaAAAdrNUzwAAAAASUVORK5CYII=',
  'base64',
)

export async function getDefaultAlbum({ api, site }: TestCouple): Promise<Schemas['Album']> {
  return (await api.get(`/sites/${site.id}/albums`)).data.results[0]
}

export async function listAlbumPhotos({ api, site }: TestCouple, albumId: string): Promise<Schemas['Photo'][]> {
  return (await api.get(`/sites/${site.id}/albums/${albumId}/photos`)).data.results
}

export async function addPhoto({ api, site }: TestCouple, albumId: string, bytes: Buffer, caption = ''): Promise<void> {
  const form = new FormData()
  form.append('file', new Blob([new Uint8Array(bytes)]), 'foto')
  const { data: media } = await api.post('/media', form)
  await api.post(`/sites/${site.id}/albums/${albumId}/photos`, { media_id: media.id, caption })
}

/** Uploads one photo for each of `captions` to the couple's default album, and returns that album. */
export async function addPhotos(couple: TestCouple, captions: string[]): Promise<Schemas['Album']> {
  const album = await getDefaultAlbum(couple)
  for (const caption of captions) await addPhoto(couple, album.id, SAMPLE_PNG, caption)
  return album
}
