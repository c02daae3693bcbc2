export default function SiteSearch({ prompt, onSelect }: { prompt?: ReactNode; onSelect(site: SiteSummary): void }) {
  const { t } = useTranslation()
  return (
    <SearchResults
      search={useSiteSearch()}
      placeholder={t('staff.sites.search')}
      prompt={prompt}
      noMatchMessage={t('staff.sites.noMatch')}
      renderResult={(site) => <SiteSummaryRow key={site.id} site={site} onPress={() => onSelect(site)} />}
    />
  )
}
