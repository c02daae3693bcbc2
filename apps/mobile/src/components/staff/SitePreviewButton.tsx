export default function SitePreviewButton({ siteId }: { siteId: string }) {
  const { t } = useTranslation()
  const site = useAssistedSite(siteId).data
  if (!site) return null
  return <ActionButton isCompact variant="muted" icon="eye-outline" label={t('staff.jobs.preview')} onAction={() => openBrowserAsync(resolveUrl(site.preview_url))} />
}
