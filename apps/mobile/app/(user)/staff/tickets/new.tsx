export default function LogContactRoute() {
  const { t } = useTranslation()
  const form = useLoggedContactForm((ticket) => router.replace(`/staff/tickets/${ticket.id}`))
  const [site, setSite] = useState<SiteSummary | null>(null)

  function selectSite(newSite: SiteSummary | null): void {
    setSite(newSite)
    form.setValue('site_id', newSite?.id ?? null, { shouldDirty: true })
  }

  return (
    <FormScreen title={t('staff.contact.title')} subtitle={t('staff.contact.subtitle')} form={form}>
      <SelectField
        control={form.control}
        name="channel"
        label={t('staff.contact.channel')}
        options={CONTACT_CHANNELS.map((channel) => ({ value: channel, label: t(`staff.channels.${channel}`) }))}
      />
      <TextField control={form.control} name="contact" label={t('staff.contact.contact')} placeholder={t('staff.contact.contactExample')} />
      <FieldFrame label={t('staff.contact.site')} isOptional errorCode={form.formState.errors.site_id?.message}>
        {site ? (
          <Card isFlush>
            <SiteSummaryRow site={site} trailing={<IconButton icon="close" label={t('common.remove')} onPress={() => selectSite(null)} />} />
          </Card>
        ) : (
          <SiteSearch onSelect={selectSite} />
        )}
      </FieldFrame>
      <TextField control={form.control} name="subject" label={t('support.form.subject')} />
      <TextField control={form.control} name="body" label={t('staff.contact.body')} multiline />
    </FormScreen>
  )
}
