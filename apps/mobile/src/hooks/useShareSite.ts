import { useTranslation } from 'react-i18next'
import { Share } from 'react-native'

import { showErrorToast } from '@/lib/feedback'

import { useSite } from './useSite'

/** Returns a function that opens the share sheet with the site's address, in the guests' language. */
export function useShareSite(): () => void {
  const { t } = useTranslation()
  const site = useSite()
  return () =>
    void Share.share({ message: t('site.shareMessage', { lng: site.locale, url: site.url }) }).catch(showErrorToast)
}
