import { Redirect } from 'expo-router'
import { useEffect, useState } from 'react'

import { useSiteQuery } from '@/hooks/useSite'
import { useUser } from '@/hooks/useUser'
import { clearPendingLink, getPendingPath } from '@/lib/pendingLink'

import NewUserRedirect from './NewUserRedirect'
import StartupScreen from './StartupScreen'

/** Sends a signed-in user to the link that they opened while signed out, or to the first screen of their role. */
export default function StartRedirect() {
  const user = useUser()
  const siteQuery = useSiteQuery()
  const [pendingPath] = useState(getPendingPath)
  useEffect(clearPendingLink, [])

  if (pendingPath) return <Redirect href={pendingPath} />

  if (user.role === 'staff') return <Redirect href="/staff" />
  if (siteQuery.data === undefined) return <StartupScreen query={siteQuery} />
  return siteQuery.data ? <Redirect href="/site" /> : <NewUserRedirect />
}
