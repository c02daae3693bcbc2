import { useTranslation } from 'react-i18next'

import { useGuestNavigation } from '@/hooks/useGuestSite'
import type { PublicAlbum } from '@/lib/api/albums'

import GuestButton from '../ui/GuestButton'

export default function SlideshowButton({ album }: { album: PublicAlbum }) {
  const { t } = useTranslation()
  const { openPage } = useGuestNavigation()
  if (album.photo_count < 2) return null

  return (
    <GuestButton
      icon="play-outline"
      label={t('guest.album.slideshow')}
      onPress={() => openPage(`albums/${album.id}/viewer?slideshow=1`)}
    />
  )
}
