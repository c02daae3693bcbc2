import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import EmptyState from '@/components/screen/EmptyState'
import Button from '@/components/ui/Button'

export default function NoPhotosState({ albumId, onPickPhotos }: { albumId: string; onPickPhotos(): void }) {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon="images-outline"
      title={t('albums.empty.title')}
      message={t('albums.empty.message')}
      action={{ label: t('albums.empty.action'), onPress: onPickPhotos }}
    >
      <Button
        variant="secondary"
        label={t('albums.instagram.title')}
        onPress={() => router.push(`/albums/${albumId}/instagram`)}
      />
    </EmptyState>
  )
}
