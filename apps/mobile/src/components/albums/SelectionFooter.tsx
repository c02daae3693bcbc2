import { useTranslation } from 'react-i18next'

import Button from '@/components/ui/Button'
import Column from '@/components/ui/Column'
import IconButton from '@/components/ui/IconButton'
import Row from '@/components/ui/Row'
import { useDeletePhotos, useReorderPhotos } from '@/hooks/useAlbumPhotos'
import type { AlbumPhoto } from '@/lib/api/albums'

interface SelectionFooterProps {
  albumId: string
  photos: AlbumPhoto[]
  selectedIds: ReadonlySet<string>
  onDone(): void
}

export default function SelectionFooter({ albumId, photos, selectedIds, onDone }: SelectionFooterProps) {
  const { t } = useTranslation()
  const reorderPhotos = useReorderPhotos(albumId)
  const { confirmAndDelete, isDeleting } = useDeletePhotos(albumId)
  const buttonProps = { needsConnection: true, isDisabled: selectedIds.size === 0 || isDeleting }

  function moveToStart(): void {
    const selectedPhotos = photos.filter(({ id }) => selectedIds.has(id))
    const otherPhotos = photos.filter(({ id }) => !selectedIds.has(id))
    void reorderPhotos([...selectedPhotos, ...otherPhotos])
    onDone()
  }

  return (
    <Row gap="small">
      <Column isFlexible>
        <Button
          {...buttonProps}
          isCompact
          variant="muted"
          icon="arrow-up"
          label={t('albums.selection.moveToStart')}
          onPress={moveToStart}
        />
      </Column>
      <IconButton
        {...buttonProps}
        icon="trash-outline"
        label={t('common.delete')}
        onPress={() => confirmAndDelete([...selectedIds], onDone)}
      />
    </Row>
  )
}
