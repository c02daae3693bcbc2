import { usePreventRemove } from 'expo-router/react-navigation'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import ListScreen from '@/components/screen/ListScreen'
import SelectAllButton from '@/components/selection/SelectAllButton'
import Button from '@/components/ui/Button'
import Column from '@/components/ui/Column'
import Notice from '@/components/ui/Notice'
import { useQueueInstagramPhotos } from '@/hooks/useInstagramImport'
import { useSelection } from '@/hooks/useSelection'
import { useRemainingPhotoCount } from '@/hooks/useUploadQueue'
import type { InstagramArchive } from '@/lib/instagramArchive'
import { goBack } from '@/lib/navigation'

import InstagramTile from './InstagramTile'

export default function InstagramPicker({ albumId, archive }: { albumId: string; archive: InstagramArchive }) {
  const { t } = useTranslation()
  const { photos, videoCount } = archive
  const { selectedIds = new Set<string>(), toggleId, selectItems } = useSelection()
  const queueing = useQueueInstagramPhotos(albumId)
  const remainingCount = useRemainingPhotoCount()
  const count = selectedIds.size
  const isOverLimit = queueing.isIdle && count > remainingCount

  // Leaving deletes the ZIP, which is still being read.
  usePreventRemove(queueing.isPending, () => {})
  useEffect(() => {
    if (queueing.isSuccess) goBack()
  }, [queueing.isSuccess])

  return (
    <ListScreen
      title={t('albums.instagram.chooseTitle')}
      subtitle={t('albums.instagram.found', { count: photos.length })}
      query={{ data: photos, error: null, refetch: async () => {} }}
      actions={<SelectAllButton items={photos} selectedIds={selectedIds} onSelect={selectItems} />}
      header={
        videoCount > 0 && (
          <Notice icon="videocam-off-outline" message={t('albums.instagram.skippedVideos', { count: videoCount })} />
        )
      }
      emptyState={null}
      footer={
        <Column gap="small">
          {isOverLimit && (
            <Notice tone="danger" message={t('albums.instagram.overLimit', { count: count - remainingCount })} />
          )}
          <Button
            label={count > 0 ? t('albums.instagram.import', { count }) : t('albums.instagram.importNone')}
            isDisabled={count === 0 || isOverLimit}
            isLoading={queueing.isPending}
            onPress={() => queueing.mutate(photos.filter(({ id }) => selectedIds.has(id)))}
          />
        </Column>
      }
      list={{
        data: photos,
        numColumns: 3,
        onRefresh: undefined,
        keyExtractor: ({ id }) => id,
        renderItem: ({ item, index }) => (
          <InstagramTile
            photo={item}
            label={t('guest.album.photoLabel', { number: index + 1, total: photos.length })}
            isSelected={selectedIds.has(item.id)}
            onPress={() => toggleId(item.id)}
          />
        ),
      }}
    />
  )
}
