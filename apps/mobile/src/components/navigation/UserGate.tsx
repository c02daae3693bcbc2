import { type PropsWithChildren, useEffect } from 'react'

import { useUserQuery } from '@/hooks/useUser'
import { setLanguage } from '@/i18n/translations'
import UserProvider from '@/providers/UserProvider'

import StartupScreen from './StartupScreen'

/** Mounts its children once the signed-in user is known, in that user's language. */
export default function UserGate({ children }: PropsWithChildren) {
  const userQuery = useUserQuery()
  const language = userQuery.data?.locale

  useEffect(() => {
    if (language) setLanguage(language)
  }, [language])

  if (!userQuery.data) return <StartupScreen query={userQuery} />
  return <UserProvider user={userQuery.data}>{children}</UserProvider>
}
