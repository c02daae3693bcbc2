import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import Photo from '@/components/media/Photo'
import Badge from '@/components/ui/Badge'
import Card from '@/components/ui/Card'
import Column from '@/components/ui/Column'
import Row from '@/components/ui/Row'
import Typography from '@/components/ui/Typography'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import type { Album } from '@/lib/api/albums'
import { colors, spacing } from '@/theme'

import StylePreview from './StylePreview'

export default function AlbumCard({ album }: { album: Album }) {
  const { t } = useTranslation()
  const isNarrow = useIsNarrow()
  const { width } = useWindowDimensions()

  return (
    <Card isFlush onPress={() => router.push(`/albums/${album.id}`)}>
      {album.cover ? (
        <Photo image={album.cover} displayWidth={width} style={styles.cover} />
      ) : (
        <View style={[styles.cover, styles.emptyCover]}>
          <StylePreview albumStyle={album.style} width={104} />
        </View>
      )}
      <Row style={styles.details}>
        <Column isFlexible gap="none">
          <Typography variant="bodyStrong">{album.title}</Typography>
          <Typography variant="caption" color="textSecondary">
            {album.photo_count > 0
              ? t('guest.album.photoCount', { count: album.photo_count })
              : t('albums.addFirstPhotos')}
          </Typography>
        </Column>
        {!isNarrow && <Badge tone="gold" label={t(`albums.styles.${album.style}.name`)} />}
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 16 / 9 },
  emptyCover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.muted },
  details: { paddingHorizontal: spacing.cardPadding, paddingVertical: spacing.gap },
})
