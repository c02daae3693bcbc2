import { createContext, type PropsWithChildren, useMemo } from 'react'
import { I18nextProvider, useTranslation } from 'react-i18next'

import type { PublicSite } from '@/lib/api/guestSite'

export const GuestSiteContext = createContext<PublicSite | null>(null)

/** Provides the site, and switches the texts below it to the site's language. */
export default function GuestSiteProvider({ site, children }: PropsWithChildren<{ site: PublicSite }>) {
  const { i18n } = useTranslation()
  const siteI18n = useMemo(() => i18n.cloneInstance({ lng: site.locale, initAsync: false }), [i18n, site.locale])

  return (
    <GuestSiteContext value={site}>
      <I18nextProvider i18n={siteI18n}>{children}</I18nextProvider>
    </GuestSiteContext>
  )
}
