import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import Badge from '@/components/ui/Badge'
import Row from '@/components/ui/Row'
import Touchable from '@/components/ui/Touchable'
import Typography from '@/components/ui/Typography'
import type { DesignChoice } from '@/lib/designFilters'
import { colors, MAX_CONTROL_FONT_SCALE, spacing } from '@/theme'

import DesignBadge from './DesignBadge'
import LayoutThumbnail from './LayoutThumbnail'
import PaletteSwatch from './PaletteSwatch'

const SWATCH_SIZE = 13

export default function DesignCard({ design, layout, isCurrent }: DesignChoice & { isCurrent: boolean }) {
  const { t } = useTranslation()
  const tier = t(design.premium ? 'layouts.premium' : 'layouts.free')

  return (
    <Touchable
      aria-label={`${design.name}, ${layout.palette_name}, ${tier}`}
      aria-selected={isCurrent}
      onPress={() => router.push(`/layouts/${layout.id}`)}
      style={styles.card}
    >
      <LayoutThumbnail layout={layout} style={isCurrent && styles.current} />
      <View style={styles.badge}>
        {isCurrent ? (
          <Badge tone="success" icon="checkmark" label={t('layouts.current')} />
        ) : (
          <DesignBadge design={design} />
        )}
      </View>
      <Typography variant="bodyStrong" align="center" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {design.name}
      </Typography>
      <Row gap="tiny" canWrap style={styles.swatches}>
        {design.layouts.map((option) => (
          <PaletteSwatch key={option.id} layout={option} size={SWATCH_SIZE} />
        ))}
      </Row>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingBottom: spacing.screenPadding },
  swatches: { justifyContent: 'center' },
  current: { borderWidth: 2, borderColor: colors.primary },
  // The badge straddles the thumbnail's bottom edge, where it hides the least artwork.
  badge: { alignSelf: 'center', marginTop: -20 },
})
