import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import Screen from '@/components/screen/Screen'
import Button from '@/components/ui/Button'
import Column from '@/components/ui/Column'
import ListGroup from '@/components/ui/ListGroup'
import Notice from '@/components/ui/Notice'
import Row from '@/components/ui/Row'
import Typography from '@/components/ui/Typography'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import { openExternalUrl } from '@/lib/externalLinks'
import { colors, radii, spacing } from '@/theme'

const EXPORT_PAGE_URL = 'https://accountscenter.instagram.com/info_and_permissions/dyi/'
const INSTRUCTION_KEYS = ['request', 'options', 'download'] as const

interface InstagramGuideProps {
  errorKey?: 'damaged' | 'noPhotos' | 'onlyVideos'
  isOpening: boolean
  onPickArchive(): void
}

export default function InstagramGuide({ errorKey, isOpening, onPickArchive }: InstagramGuideProps) {
  const { t } = useTranslation()
  const isNarrow = useIsNarrow()

  return (
    <Screen
      title={t('albums.instagram.title')}
      subtitle={t('albums.instagram.intro')}
      footer={
        <Column gap="small">
          {errorKey && <Notice tone="danger" message={t(`albums.instagram.${errorKey}`)} />}
          <Button
            icon="document-attach-outline"
            label={t('albums.instagram.pick')}
            isLoading={isOpening}
            onPress={onPickArchive}
          />
        </Column>
      }
    >
      <ListGroup>
        {INSTRUCTION_KEYS.map((step, index) => (
          <Row key={step} canWrap style={styles.step}>
            <View style={styles.number}>
              <Typography variant="label" color="goldText" maxFontSizeMultiplier={1.3}>
                {index + 1}
              </Typography>
            </View>
            <Column isFlexible gap="tiny" style={isNarrow && styles.fullRow}>
              <Typography variant="bodyStrong">{t(`albums.instagram.steps.${step}.title`)}</Typography>
              <Typography variant="caption" color="textSecondary">
                {t(`albums.instagram.steps.${step}.body`)}
              </Typography>
            </Column>
          </Row>
        ))}
      </ListGroup>
      <Button
        variant="secondary"
        icon="logo-instagram"
        label={t('albums.instagram.open')}
        onPress={() => openExternalUrl(EXPORT_PAGE_URL)}
      />
      <Notice icon="lock-closed-outline" message={t('albums.instagram.privacy')} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start', padding: spacing.cardPadding },
  fullRow: { minWidth: '100%' },
  number: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.muted,
  },
})
