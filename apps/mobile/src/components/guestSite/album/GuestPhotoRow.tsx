import PhotoTileRow from '@/components/albums/PhotoTileRow'
import { useGuestNavigation, useGuestTheme } from '@/hooks/useGuestSite'
import type { PublicAlbum, PublicPhoto } from '@/lib/api/albums'
import type { PhotoRow } from '@/lib/photoRows'

import GuestText from '../ui/GuestText'

export default function GuestPhotoRow({ album, row }: { album: PublicAlbum; row: PhotoRow<PublicPhoto> }) {
  const { colors } = useGuestTheme()
  const { openPage } = useGuestNavigation()

  return (
    <PhotoTileRow
      row={row}
      albumStyle={album.style}
      photoCount={album.photo_count}
      storyColors={{ backgroundColor: colors.surface, borderColor: colors.border }}
      renderCaption={(caption) => <GuestText align="center">{caption}</GuestText>}
      onPress={({ id }) => openPage(`albums/${album.id}/viewer?photoId=${id}`)}
    />
  )
}
