import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import ListGroup from '@/components/ui/ListGroup'
import ListItem from '@/components/ui/ListItem'
import Sheet from '@/components/ui/Sheet'
import { useDeleteAlbum } from '@/hooks/useAlbums'
import type { Album } from '@/lib/api/albums'
import { confirmAction, showErrorToast } from '@/lib/feedback'
import { goBack } from '@/lib/navigation'

interface AlbumMenuProps {
  album: Album
  isOpen: boolean
  onSelectPhotos(): void
  onClose(): void
}

export default function AlbumMenu({ album, isOpen, onSelectPhotos, onClose }: AlbumMenuProps) {
  const { t } = useTranslation()
  const deletion = useDeleteAlbum()

  function openScreen(name: 'settings' | 'order' | 'instagram'): void {
    onClose()
    router.push(`/albums/${album.id}/${name}`)
  }

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('albums.deleteAlbum.title', { title: album.title }),
      message: t('albums.deleteAlbum.message'),
      confirmLabel: t('common.delete'),
    })
    onClose()
    if (isConfirmed) await deletion.mutateAsync(album.id).then(goBack, showErrorToast)
  }

  return (
    <Sheet title={album.title} isOpen={isOpen} onClose={onClose}>
      <ListGroup>
        <ListItem icon="logo-instagram" title={t('albums.instagram.title')} onPress={() => openScreen('instagram')} />
        <ListItem icon="create-outline" title={t('albums.form.editTitle')} onPress={() => openScreen('settings')} />
        {album.photo_count > 0 && (
          <ListItem
            icon="checkmark-circle-outline"
            title={t('albums.selection.start')}
            onPress={() => {
              onClose()
              onSelectPhotos()
            }}
          />
        )}
        {album.photo_count > 1 && (
          <ListItem
            icon="swap-vertical-outline"
            title={t('albums.order.photosTitle')}
            onPress={() => openScreen('order')}
          />
        )}
        {!album.is_default && (
          <ListItem
            isDestructive
            icon="trash-outline"
            title={t('albums.deleteAlbum.action')}
            onPress={confirmAndDelete}
          />
        )}
      </ListGroup>
    </Sheet>
  )
}
