import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import Icon, { type IconName } from '@/components/ui/Icon'
import Row from '@/components/ui/Row'
import Touchable from '@/components/ui/Touchable'
import Typography from '@/components/ui/Typography'
import { useDeletePhotos } from '@/hooks/useAlbumPhotos'
import { useAlbum, useUpdateAlbum } from '@/hooks/useAlbums'
import { useIsOnline } from '@/hooks/useConnection'
import { showErrorToast, showToast } from '@/lib/feedback'
import { sizes, spacing } from '@/theme'

/** What the couple can do with the photo in the viewer. */
export default function PhotoActions({ albumId, photoId }: { albumId: string; photoId: string }) {
  const { t } = useTranslation()
  const isCover = useAlbum(albumId).data?.cover_photo_id === photoId
  const update = useUpdateAlbum()
  const { confirmAndDelete, isDeleting } = useDeletePhotos(albumId)
  const isDisabled = !useIsOnline() || update.isPending || isDeleting

  function chooseCover(): void {
    update.mutate(
      { id: albumId, cover_photo_id: photoId },
      { onSuccess: () => showToast(t('albums.photo.coverChosen')), onError: showErrorToast },
    )
  }

  const actions: { icon: IconName; label: string; isActive?: boolean; onPress(): void }[] = [
    {
      icon: 'color-wand-outline',
      label: t('common.edit'),
      onPress: () => router.push(`/albums/${albumId}/edit/${photoId}`),
    },
    {
      icon: 'text-outline',
      label: t('albums.photo.caption'),
      onPress: () => router.push(`/albums/${albumId}/caption/${photoId}`),
    },
    {
      icon: isCover ? 'star' : 'star-outline',
      label: t('albums.photo.cover'),
      isActive: isCover,
      onPress: chooseCover,
    },
    { icon: 'trash-outline', label: t('common.delete'), onPress: () => void confirmAndDelete([photoId]) },
  ]

  return (
    <Row gap="tiny" style={isDisabled && styles.disabled}>
      {actions.map(({ icon, label, isActive, onPress }) => (
        <Touchable
          key={label}
          aria-label={label}
          aria-selected={isActive}
          disabled={isDisabled}
          onPress={onPress}
          style={styles.action}
        >
          <Icon name={icon} size={24} color={isActive ? 'gold' : 'textOnPrimary'} />
          <Typography variant="caption" color="textOnPrimary" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {label}
          </Typography>
        </Touchable>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  action: { flex: 1, minHeight: sizes.control, alignItems: 'center', justifyContent: 'center', gap: spacing.tiny },
  disabled: { opacity: 0.45 },
})
