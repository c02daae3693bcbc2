import { Redirect } from 'expo-router'

import { useSiteQuery } from '@/hooks/useSite'
import { useUser } from '@/hooks/useUser'

import NewUserRedirect from './NewUserRedirect'
import StartupScreen from './StartupScreen'

/** Sends a signed-in user to the first screen of their role. */
export default function StartRedirect() {
  const user = useUser()
  const siteQuery = useSiteQuery()

  if (user.role === 'staff') return <Redirect href="/staff" />
  if (siteQuery.data === undefined) return <StartupScreen query={siteQuery} />
  return siteQuery.data ? <Redirect href="/site" /> : <NewUserRedirect />
}
