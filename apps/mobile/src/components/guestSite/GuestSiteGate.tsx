import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'

import LoadedScreen from '@/components/screen/LoadedScreen'
import { usePublicSiteQuery } from '@/hooks/useGuestSite'
import { getErrorCode } from '@/lib/requestError'
import GuestSiteProvider from '@/providers/GuestSiteProvider'

import HeroSkeleton from './HeroSkeleton'
import SiteUnavailableScreen from './SiteUnavailableScreen'

/** Loads a site for the routes below it. A cached site stays readable offline, but not once it is unpublished. */
export default function GuestSiteGate({ slug, children }: PropsWithChildren<{ slug: string }>) {
  const { t } = useTranslation()
  const query = usePublicSiteQuery(slug)
  const errorCode = getErrorCode(query.error)

  if (errorCode === 'site_not_found' || errorCode === 'site_not_published') {
    return <SiteUnavailableScreen errorCode={errorCode} />
  }
  return (
    <LoadedScreen title={t('guestSite.title')} query={query} skeleton={<HeroSkeleton />}>
      {(site) => <GuestSiteProvider site={site}>{children}</GuestSiteProvider>}
    </LoadedScreen>
  )
}
