import { use } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import Column from '@/components/ui/Column'
import Icon from '@/components/ui/Icon'
import Row from '@/components/ui/Row'
import Typography from '@/components/ui/Typography'
import { formatCoupleNames } from '@/lib/text'
import { SiteContext } from '@/providers/SiteProvider'
import { UserContext } from '@/providers/UserProvider'
import { colors, spacing } from '@/theme'

/** Tells a staff member whose site the editor changes. It draws nothing for anyone else. */
export default function AssistedSetupBanner() {
  const { t } = useTranslation()
  const user = use(UserContext)
  const site = use(SiteContext)
  if (user?.role !== 'staff' || !site) return null

  return (
    <Row accessible style={styles.banner}>
      <Icon name="construct" color="gold" />
      <Column isFlexible gap="none">
        <Typography variant="label" color="textOnPrimary" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {t('staff.banner.title', { couple: formatCoupleNames(site) })}
        </Typography>
        <Typography variant="caption" color="textOnPrimarySecondary" maxFontSizeMultiplier={1.4}>
          {t('staff.banner.message')}
        </Typography>
      </Column>
    </Row>
  )
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.screenPadding, paddingVertical: spacing.small, backgroundColor: colors.primary },
})
