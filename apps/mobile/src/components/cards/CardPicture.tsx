import { Image } from 'expo-image'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import Button from '@/components/ui/Button'
import Typography from '@/components/ui/Typography'
import { resolveUrl } from '@/lib/urls'
import { animations, colors, spacing } from '@/theme'

const CARD_ASPECT_RATIO = 5 / 7

/** A card that the server renders. Give it `key={url}`, so that another card starts from its loading state. */
export default function CardPicture({ url, label }: { url: string; label: string }) {
  const { t } = useTranslation()
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading')

  return (
    <View style={styles.card}>
      {status === 'loading' && <ActivityIndicator color={colors.goldText} aria-label={t('common.loading')} />}
      {status === 'failed' ? (
        <>
          <Typography color="textSecondary" align="center">
            {t('cards.pictureFailed')}
          </Typography>
          <Button variant="secondary" isCompact label={t('common.retry')} onPress={() => setStatus('loading')} />
        </>
      ) : (
        <Image
          source={resolveUrl(url)}
          accessible
          accessibilityLabel={label}
          transition={animations.fadeDurationMs}
          onLoad={() => setStatus('loaded')}
          onError={() => setStatus('failed')}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    aspectRatio: CARD_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    backgroundColor: colors.muted,
    boxShadow: '0 6px 20px rgba(20, 27, 45, 0.16)',
  },
})
