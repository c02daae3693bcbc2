import { useQuery } from '@tanstack/react-query'

import { buildPublicPhotosQuery, type PublicPhoto } from '@/lib/api/albums'

import { useGuestSite } from './useGuestSite'

const NO_PHOTOS: PublicPhoto[] = []

/** Until the whole album has loaded, `photos` holds those that the home screen already has. */
export function useGuestAlbum(albumId: string) {
  const { slug, sections } = useGuestSite()
  const album = sections.album?.albums.find(({ id }) => id === albumId)
  const photosQuery = useQuery({ ...buildPublicPhotosQuery(slug, albumId), enabled: Boolean(album) })
  const homePhotos = sections.album?.albums[0].id === albumId ? sections.album.photos : NO_PHOTOS
  return { album, photos: photosQuery.data ?? homePhotos, photosQuery }
}
