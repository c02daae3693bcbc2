import { Redirect } from 'expo-router'
import type { PropsWithChildren } from 'react'

import { usePurchaseResubmission } from '@/hooks/usePremium'
import { useSiteQuery } from '@/hooks/useSite'
import SiteProvider from '@/providers/SiteProvider'

import StartupScreen from './StartupScreen'

/** Mounts its children once the site is known. A user without one returns to the start. */
export default function SiteGate({ children }: PropsWithChildren) {
  const siteQuery = useSiteQuery()
  usePurchaseResubmission(siteQuery.data?.id)

  if (siteQuery.data === undefined) return <StartupScreen query={siteQuery} />
  if (siteQuery.data === null) return <Redirect href="/" />
  return <SiteProvider site={siteQuery.data}>{children}</SiteProvider>
}
