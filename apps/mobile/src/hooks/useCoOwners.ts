import { useQuery } from '@tanstack/react-query'
import { z } from 'zod'

import {
  acceptCoOwnerInvitation,
  buildOwnershipQuery,
  buildReceivedInvitationsQuery,
  cancelCoOwnerInvitation,
  declineCoOwnerInvitation,
  inviteCoOwner,
  removeCoOwner,
} from '@/lib/api/coOwners'
import { emailSchema } from '@/lib/validation'

import { useApiForm } from './useApiForm'
import { useApiMutation } from './useApiMutation'
import { useSite } from './useSite'

export function useOwnership() {
  return useQuery(buildOwnershipQuery(useSite().id))
}

export function useCoOwnerInvitationForm(onSaved: () => void) {
  const site = useSite()
  const invitation = useApiMutation(['site'], (email: string, key) => inviteCoOwner(site.id, email, key))
  return useApiForm({
    schema: z.object({ email: emailSchema }),
    defaultValues: { email: '' },
    save: ({ email }) => invitation.mutateAsync(email),
    onSaved,
  })
}

export function useCancelCoOwnerInvitation() {
  const site = useSite()
  return useApiMutation(['site'], () => cancelCoOwnerInvitation(site.id))
}

export function useRemoveCoOwner() {
  const site = useSite()
  return useApiMutation(['site', 'account'], () => removeCoOwner(site.id))
}

export function useReceivedInvitations() {
  return useQuery(buildReceivedInvitationsQuery())
}

export function useAcceptInvitation() {
  return useApiMutation(['site', 'account'], acceptCoOwnerInvitation)
}

export function useDeclineInvitation() {
  return useApiMutation(['account'], declineCoOwnerInvitation)
}
