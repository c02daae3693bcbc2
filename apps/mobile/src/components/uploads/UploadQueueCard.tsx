import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'

import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import Column from '@/components/ui/Column'
import IconCircle from '@/components/ui/IconCircle'
import Row from '@/components/ui/Row'
import Typography from '@/components/ui/Typography'
import { useIsOnline } from '@/hooks/useConnection'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import { useUploadPause } from '@/hooks/useUploadQueue'
import { translateErrorCode } from '@/i18n/errors'
import { cancelUploads, sendQueuedUploads } from '@/lib/api/uploadWorker'
import { confirmAction } from '@/lib/feedback'
import type { QueuedUpload } from '@/lib/uploadQueue'
import { spacing } from '@/theme'

import UploadTile from './UploadTile'

const STATUS_ICONS = {
  sending: { icon: 'cloud-upload-outline', tone: 'gold' },
  offline: { icon: 'cloud-offline-outline', tone: 'warning' },
  retry: { icon: 'time-outline', tone: 'warning' },
  full: { icon: 'alert-circle-outline', tone: 'danger' },
} as const

function getStatus(isOnline: boolean, { limitCode, retryAt }: ReturnType<typeof useUploadPause>) {
  if (limitCode) return 'full'
  if (!isOnline) return 'offline'
  return retryAt ? 'retry' : 'sending'
}

export default function UploadQueueCard({ uploads }: { uploads: QueuedUpload[] }) {
  const { t } = useTranslation()
  const isNarrow = useIsNarrow()
  const pause = useUploadPause()
  const status = getStatus(useIsOnline(), pause)

  async function confirmAndCancel(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('uploads.queue.cancelTitle'),
      message: t('uploads.queue.cancelMessage'),
      confirmLabel: t('uploads.queue.cancelAll'),
      cancelLabel: t('uploads.queue.keepSending'),
    })
    if (isConfirmed) cancelUploads(uploads.map(({ id }) => id))
  }

  return (
    <Card>
      <Row>
        {!isNarrow && <IconCircle {...STATUS_ICONS[status]} />}
        <Column isFlexible gap="none">
          <Typography variant="bodyStrong">
            {t(status === 'sending' ? 'uploads.queue.sending' : 'uploads.queue.queued', { count: uploads.length })}
          </Typography>
          <Typography variant="caption" color={status === 'full' ? 'danger' : 'textSecondary'} aria-live="polite">
            {status === 'full' ? translateErrorCode(pause.limitCode!) : t(`uploads.queue.${status}Hint`)}
          </Typography>
        </Column>
      </Row>
      <FlatList
        horizontal
        data={uploads}
        renderItem={({ item }) => <UploadTile upload={item} />}
        initialNumToRender={5}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        style={styles.tiles}
        contentContainerStyle={styles.tilesContent}
      />
      <Row canWrap gap="small">
        {(status === 'retry' || status === 'full') && (
          <Button
            isCompact
            label={t('uploads.queue.retryNow')}
            needsConnection
            onPress={sendQueuedUploads}
            style={styles.button}
          />
        )}
        <Button
          isCompact
          variant="muted"
          label={t('uploads.queue.cancelAll')}
          onPress={confirmAndCancel}
          style={styles.button}
        />
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  tiles: { marginHorizontal: -spacing.cardPadding },
  tilesContent: { gap: spacing.small, paddingHorizontal: spacing.cardPadding },
})
