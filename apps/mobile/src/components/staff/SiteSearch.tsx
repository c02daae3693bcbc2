import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useSiteSearch } from '@/hooks/usePhoneRsvp'
import type { SiteSummary } from '@/lib/api/staffConsole'

import SearchResults from './SearchResults'
import SiteSummaryRow from './SiteSummaryRow'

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
