import { useTranslation } from 'react-i18next'

import { shareText } from '@/lib/feedback'

import { useSite } from './useSite'

/** Returns a function that opens the share sheet with the site's address, in the guests' language. */
export function useShareSite(): () => void {
  const { t } = useTranslation()
  const site = useSite()
  return () => shareText(t('site.shareMessage', { lng: site.locale, url: site.url }))
}
