import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import Icon from '@/components/ui/Icon'
import Row from '@/components/ui/Row'
import Typography from '@/components/ui/Typography'
import { useIsOnline } from '@/hooks/useConnection'
import { useIsSignedIn } from '@/hooks/useUser'
import { colors, MAX_CONTROL_FONT_SCALE, spacing } from '@/theme'

export default function OfflineBanner() {
  const { t } = useTranslation()
  const isSignedIn = useIsSignedIn()
  if (useIsOnline()) return null

  return (
    <Row canWrap gap="small" accessible role="alert" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <Typography variant="label" color="warning" align="center" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {t('common.offline.label')}
      </Typography>
      {isSignedIn && (
        <Typography variant="caption" color="warning" align="center" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {t('common.offline.banner')}
        </Typography>
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    rowGap: 0,
    paddingHorizontal: spacing.screenPadding,
    paddingVertical: spacing.small,
    backgroundColor: colors.warningTint,
  },
})
