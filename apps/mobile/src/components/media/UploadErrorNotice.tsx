import { useTranslation } from 'react-i18next'
import { Linking, StyleSheet } from 'react-native'

import Button from '@/components/ui/Button'
import Notice from '@/components/ui/Notice'
import { translateErrorCode } from '@/i18n/errors'
import { colors, spacing } from '@/theme'

/** Explains why a photo could not be picked or sent. It draws nothing without a `code`. */
export default function UploadErrorNotice({ code }: { code: string | undefined }) {
  const { t } = useTranslation()
  if (!code) return null
  if (code !== 'photo_access_denied') return <Notice tone="danger" message={translateErrorCode(code)} />

  return (
    <Notice
      tone="warning"
      icon="lock-closed-outline"
      title={t('uploads.denied.title')}
      message={t('uploads.errors.photo_access_denied')}
    >
      <Button
        isCompact
        variant="muted"
        label={t('uploads.denied.action')}
        onPress={() => void Linking.openSettings()}
        style={styles.button}
      />
    </Notice>
  )
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginTop: spacing.tiny, backgroundColor: colors.card },
})
