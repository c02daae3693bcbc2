export default function GuestSearchRoute() {
  const { t } = useTranslation()
  const { siteId, couple } = useLocalSearchParams<{ siteId: string; couple?: string }>()

  return (
    <Screen title={couple ?? t('staff.tabs.rsvp')}>
      <SearchResults
        search={useStaffGuestSearch(siteId)}
        placeholder={t('staff.rsvp.search')}
        prompt={<EmptyState icon="person-outline" title={t('staff.rsvp.guestPrompt.title')} message={t('staff.rsvp.guestPrompt.message')} />}
        noMatchMessage={t('staff.rsvp.noMatch')}
        renderResult={(guest) => <StaffGuestRow key={guest.id} guest={guest} onPress={() => router.push(`/staff/rsvp/${siteId}/${guest.id}`)} />}
      />
    </Screen>
  )
}
