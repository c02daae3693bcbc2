import { useMutation, useQuery } from '@tanstack/react-query'
import { z } from 'zod'

import limits from '@/generated/limits.json'
import {
  buildInvitationQuery,
  fetchInvitation,
  fetchInvitationByName,
  type Invitation,
  type SeatAnswerInput,
  submitRsvp,
} from '@/lib/api/guestRsvp'
import { invalidateGuestSite } from '@/lib/api/guestSite'
import { getErrorCode } from '@/lib/apiError'
import { queryClient } from '@/lib/queryClient'
import { saveRecentSite } from '@/lib/recentSites'
import { buildTextSchema } from '@/lib/validation'

import { useApiForm } from './useApiForm'
import { useGuestSite } from './useGuestSite'
import { useRecentSites } from './useOpenSiteForm'

const answerSchema = z.object({
  seat_answers: z.array(
    z.object({
      attending: z.boolean().nullable().pipe(z.boolean('seat_unanswered')),
      name: buildTextSchema(limits.SeatAnswerInputRequest.name),
      dietary: buildTextSchema(limits.SeatAnswerInputRequest.dietary),
    }),
  ),
})

export type AnswerFormValues = z.input<typeof answerSchema>

/** The invitation of the personal link or code that opened this site on this device, if any. */
export function useRememberedInvitation() {
  const { slug } = useGuestSite()
  const credential = useRecentSites().find((site) => site.slug === slug)?.credential
  const query = useQuery(buildInvitationQuery(slug, credential))
  return {
    invitation: query.data,
    isInvalid: getErrorCode(query.error) === 'guest_not_found',
    forgetInvitation: () => saveRecentSite(slug, { credential: undefined }),
  }
}

export function useNameLookupForm(onFound: (invitation: Invitation) => void) {
  const { slug } = useGuestSite()
  return useApiForm({
    schema: z.object({ name: buildTextSchema(limits.LookupInputRequest.name) }),
    defaultValues: { name: '' },
    save: ({ name }) => fetchInvitationByName(slug, name),
    onSaved: onFound,
  })
}

export function useCodeLookupForm(onFound: (invitation: Invitation) => void) {
  const { slug } = useGuestSite()
  return useApiForm({
    schema: z.object({ invite_code: buildTextSchema(limits.LookupInputRequest.invite_code) }),
    defaultValues: { invite_code: '' },
    save: (credential) => fetchInvitation(credential, slug),
    onSaved: onFound,
  })
}

/** Resolves to the invitation with its new answer. */
export function useSubmitRsvp(invitation: Invitation) {
  const { slug } = useGuestSite()
  return useMutation({
    mutationFn: async (seatAnswers: SeatAnswerInput[]): Promise<Invitation> => ({
      ...invitation,
      ...(await submitRsvp(invitation, seatAnswers)),
      seat_answers: seatAnswers.map((answer, index) => ({
        name: '',
        dietary: '',
        ...invitation.seat_answers?.[index],
        ...answer,
      })),
    }),
    onSuccess: (answered) =>
      queryClient.setQueryData(buildInvitationQuery(slug, invitation.credential).queryKey, answered),
    // The document was fetched before the cutoff. Refetching it replaces the form with the closed state.
    onError: (error) => getErrorCode(error) === 'rsvp_closed' && invalidateGuestSite(),
  })
}

export function useAnswerForm(invitation: Invitation, onSaved: (answered: Invitation) => void) {
  const submission = useSubmitRsvp(invitation)
  const blankSeats = Array.from({ length: invitation.seats }, () => ({ attending: null, name: '', dietary: '' }))
  return useApiForm({
    schema: answerSchema,
    defaultValues: { seat_answers: invitation.seat_answers ?? blankSeats },
    save: (values) => submission.mutateAsync(values.seat_answers),
    onSaved,
  })
}
