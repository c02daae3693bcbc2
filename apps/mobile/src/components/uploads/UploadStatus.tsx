import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import Button from '@/components/ui/Button'
import Notice from '@/components/ui/Notice'
import { useQueuedUploads, useUploadFailures } from '@/hooks/useUploadQueue'
import { translateErrorCode } from '@/i18n/errors'
import { dismissFailures } from '@/lib/uploadQueue'
import { colors, spacing } from '@/theme'

import UploadQueueCard from './UploadQueueCard'

/** The photos that wait to be sent, and those that were refused. It draws nothing when there are none. */
export default function UploadStatus() {
  const { t } = useTranslation()
  const uploads = useQueuedUploads()
  const failures = useUploadFailures()

  return (
    <>
      {failures.length > 0 && (
        <Notice
          tone="danger"
          title={t('uploads.failures.title', { count: failures.length })}
          message={failures.map(({ fileName, code }) => `${fileName}: ${translateErrorCode(code)}`).join('\n')}
        >
          <Button
            isCompact
            variant="muted"
            label={t('uploads.failures.dismiss')}
            onPress={dismissFailures}
            style={styles.button}
          />
        </Notice>
      )}
      {uploads.length > 0 && <UploadQueueCard uploads={uploads} />}
    </>
  )
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginTop: spacing.tiny, backgroundColor: colors.card },
})
