import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import Button from '@/components/ui/Button'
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
  const buttonProps = {
    isCompact: true,
    needsConnection: true,
    isDisabled: selectedIds.size === 0,
    style: styles.button,
  }

  function moveToStart(): void {
    const selectedPhotos = photos.filter(({ id }) => selectedIds.has(id))
    const otherPhotos = photos.filter(({ id }) => !selectedIds.has(id))
    void reorderPhotos([...selectedPhotos, ...otherPhotos])
    onDone()
  }

  return (
    <Row canWrap gap="small">
      <Button
        {...buttonProps}
        variant="muted"
        icon="arrow-up"
        label={t('albums.selection.moveToStart')}
        onPress={moveToStart}
      />
      <Button
        {...buttonProps}
        variant="danger"
        icon="trash-outline"
        label={t('albums.selection.delete', { count: selectedIds.size })}
        isLoading={isDeleting}
        onPress={() => confirmAndDelete([...selectedIds], onDone)}
      />
    </Row>
  )
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } })
