import { Redirect } from 'expo-router'

import { useReceivedInvitations } from '@/hooks/useCoOwners'
import { useUser } from '@/hooks/useUser'

import StartupScreen from './StartupScreen'

/** Sends a user without a site to their pending deletion or invitation, and otherwise to Create Site. */
export default function NewUserRedirect() {
  const user = useUser()
  const invitationsQuery = useReceivedInvitations()

  if (user.purge_at) return <Redirect href="/profile" />
  if (!invitationsQuery.data) return <StartupScreen query={invitationsQuery} />
  return <Redirect href={invitationsQuery.data.length > 0 ? '/invitation' : '/create-site'} />
}
