export default function RecordRsvpRoute() {
  const { t } = useTranslation()
  const { siteId, guestId } = useLocalSearchParams<{ siteId: string; guestId: string }>()
  return (
    <LoadedScreen title={t('staff.tabs.rsvp')} query={useStaffGuest(siteId, guestId)}>
      {(guest) => <PhoneRsvpForm siteId={siteId} guest={guest} />}
    </LoadedScreen>
  )
}
