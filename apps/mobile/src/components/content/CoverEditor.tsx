import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'

import Photo from '@/components/media/Photo'
import UploadErrorNotice from '@/components/media/UploadErrorNotice'
import EmptyState from '@/components/screen/EmptyState'
import ActionButton from '@/components/ui/ActionButton'
import Card from '@/components/ui/Card'
import ProgressMeter from '@/components/ui/ProgressMeter'
import Typography from '@/components/ui/Typography'
import { useSetCover } from '@/hooks/useContent'
import { usePhotoUpload } from '@/hooks/usePhotoUpload'
import type { Schema } from '@/lib/api/types'

const MIN_ASPECT_RATIO = 0.9

export default function CoverEditor({ photo }: { photo: Schema<'Image'> | null }) {
  const { t } = useTranslation()
  const { width } = useWindowDimensions()
  const upload = usePhotoUpload()
  const cover = useSetCover()

  async function choosePhoto(): Promise<void> {
    const media = await upload.pickAndUpload()
    if (media) await cover.mutateAsync(media.id)
  }

  const chooseButton = (
    <ActionButton
      icon="image-outline"
      label={t(photo ? 'content.cover.replace' : 'content.cover.choose')}
      onAction={choosePhoto}
    />
  )

  return (
    <>
      <UploadErrorNotice code={upload.errorCode} />
      {upload.isUploading && <ProgressMeter segments={[{ fraction: upload.progress, color: 'gold' }]} />}
      {photo ? (
        <>
          <Card isFlush>
            <Photo
              image={photo}
              displayWidth={width}
              accessibilityLabel={t('content.cover.title')}
              style={{ aspectRatio: Math.max(photo.width / photo.height, MIN_ASPECT_RATIO) }}
            />
          </Card>
          <Typography variant="caption" color="textSecondary">
            {t('content.cover.hint')}
          </Typography>
          {chooseButton}
          <ActionButton
            variant="danger"
            label={t('content.cover.remove')}
            confirmation={{
              title: t('content.cover.removeTitle'),
              message: t('content.cover.removeMessage'),
              confirmLabel: t('common.remove'),
            }}
            onAction={() => cover.mutateAsync(null)}
          />
        </>
      ) : (
        <EmptyState icon="image-outline" title={t('content.cover.emptyTitle')} message={t('content.cover.hint')}>
          {chooseButton}
        </EmptyState>
      )}
    </>
  )
}
