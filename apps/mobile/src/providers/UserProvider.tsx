import { createContext, type PropsWithChildren } from 'react'

import type { User } from '@/lib/api/auth'

export const UserContext = createContext<User | null>(null)

export default function UserProvider({ user, children }: PropsWithChildren<{ user: User }>) {
  return <UserContext value={user}>{children}</UserContext>
}
