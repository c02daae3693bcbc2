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
