import { Image } from 'expo-image'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import Icon from '@/components/ui/Icon'
import ProgressMeter from '@/components/ui/ProgressMeter'
import Touchable from '@/components/ui/Touchable'
import { useUploadProgress } from '@/hooks/useUploadQueue'
import { cancelUploads } from '@/lib/api/uploadWorker'
import { findUploadFile, type QueuedUpload } from '@/lib/uploadQueue'
import { colors, radii, sizes, spacing } from '@/theme'

const TILE_EDGE = 84

export default function UploadTile({ upload }: { upload: QueuedUpload }) {
  const { t } = useTranslation()
  const progress = useUploadProgress(upload.id) ?? 0
  const uri = useMemo(() => findUploadFile(upload.id)?.uri, [upload.id])

  return (
    <View style={styles.tile}>
      <Image source={uri} cachePolicy="none" style={styles.image} />
      <View
        accessible
        role="progressbar"
        aria-label={upload.fileName}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(progress * 100)}
      >
        <ProgressMeter segments={[{ fraction: progress, color: 'gold' }]} />
      </View>
      <Touchable
        aria-label={t('uploads.queue.cancel', { name: upload.fileName })}
        onPress={() => cancelUploads([upload.id])}
        style={styles.cancelButton}
      >
        <View style={styles.cancelCircle}>
          <Icon name="close" size={14} color="textOnPrimary" />
        </View>
      </Touchable>
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { width: TILE_EDGE, gap: 6 },
  image: { height: TILE_EDGE, borderRadius: radii.small, backgroundColor: colors.muted },
  cancelButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.tiny,
  },
  cancelCircle: { padding: spacing.tiny, borderRadius: radii.pill, backgroundColor: colors.scrim },
})
