import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'

import { useGuestAlbum } from '@/hooks/useGuestAlbum'
import { buildPhotoRows } from '@/lib/photoRows'
import { spacing } from '@/theme'

import GuestListPage from '../GuestListPage'
import GuestNotice from '../ui/GuestNotice'
import GuestPage from '../ui/GuestPage'
import GuestText from '../ui/GuestText'
import GuestPhotoRow from './GuestPhotoRow'
import SlideshowButton from './SlideshowButton'

export default function AlbumPage({ albumId }: { albumId: string }) {
  const { t } = useTranslation()
  const rowWidth = useWindowDimensions().width - 2 * spacing.screenPadding
  const { album, photos, photosQuery } = useGuestAlbum(albumId)
  const rows = useMemo(() => (album ? buildPhotoRows(photos, album.style, rowWidth) : []), [album, photos, rowWidth])

  if (!album) {
    return (
      <GuestPage>
        <GuestNotice
          icon="images-outline"
          title={t('guest.site.pageNotFound.title')}
          message={t('guest.album.empty')}
        />
      </GuestPage>
    )
  }

  return (
    <GuestListPage
      title={album.title}
      query={photosQuery}
      header={
        <>
          <GuestText color="muted" align="center">
            {t('guest.album.photoCount', { count: album.photo_count })}
          </GuestText>
          {photos.length > 0 && <SlideshowButton album={album} />}
        </>
      }
      list={{
        data: rows,
        keyExtractor: ({ tiles }) => tiles[0].photo.id,
        getItemType: ({ tiles }) => tiles.length,
        renderItem: ({ item }) => <GuestPhotoRow album={album} row={item} />,
      }}
    />
  )
}
