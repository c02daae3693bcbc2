export default function PhoneRsvpRoute() {
  const { t } = useTranslation()
  return (
    <Screen kind="tab" title={t('staff.tabs.rsvp')}>
      <SiteSearch
        prompt={<EmptyState icon="call-outline" title={t('staff.rsvp.sitePrompt.title')} message={t('staff.rsvp.sitePrompt.message')} />}
        onSelect={(site) => router.push({ pathname: '/staff/rsvp/[siteId]', params: { siteId: site.id, couple: formatCoupleNames(site) } })}
      />
    </Screen>
  )
}
