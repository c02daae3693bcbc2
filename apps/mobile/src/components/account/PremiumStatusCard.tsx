import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import Card from '@/components/ui/Card'
import Column from '@/components/ui/Column'
import Icon from '@/components/ui/Icon'
import Row from '@/components/ui/Row'
import Typography from '@/components/ui/Typography'
import { useFormatters } from '@/hooks/useFormatters'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import type { Site } from '@/lib/api/sites'
import { colors, radii, spacing } from '@/theme'

export default function PremiumStatusCard({ site }: { site: Site }) {
  const { t } = useTranslation()
  const isNarrow = useIsNarrow()
  const { formatDate } = useFormatters()
  const status = site.has_premium ? 'active' : site.premium_until ? 'lapsed' : 'free'
  const date = site.premium_until ? formatDate(site.premium_until, 'long') : ''

  return (
    <Card onPress={() => router.push('/premium')} style={styles.card}>
      <Row>
        {!isNarrow && (
          <View style={styles.emblem}>
            <Icon name="sparkles" color="gold" />
          </View>
        )}
        <Column isFlexible gap="none">
          <Typography variant="bodyStrong" color="textOnPrimary">
            {t(`account.premium.${status}.title`)}
          </Typography>
          <Typography variant="caption" color="textOnPrimarySecondary">
            {t(`account.premium.${status}.message`, { date })}
          </Typography>
        </Column>
        <Icon name="chevron-forward" size={18} color="gold" />
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.primary, borderColor: colors.primary },
  emblem: { padding: spacing.gap, borderRadius: radii.pill, backgroundColor: colors.primaryRaised },
})
