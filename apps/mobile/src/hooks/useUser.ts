import { useSelector } from '@legendapp/state/react'
import { useQuery } from '@tanstack/react-query'
import { use } from 'react'

import { buildUserQuery, type User } from '@/lib/api/auth'
import { isSignedIn$ } from '@/lib/session'
import { UserContext } from '@/providers/UserProvider'

export function useIsSignedIn(): boolean {
  return useSelector(isSignedIn$)
}

export function useUser(): User {
  const user = use(UserContext)
  if (!user) throw new Error('useUser was called outside the signed-in routes.')
  return user
}

export function useUserQuery() {
  return useQuery({ ...buildUserQuery(), enabled: useIsSignedIn() })
}
