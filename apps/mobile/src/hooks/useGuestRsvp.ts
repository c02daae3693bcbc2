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
import { getErrorCode } from '@/lib/requestError'
import { queryClient } from '@/lib/queryClient'
import { saveRecentSite } from '@/lib/recentSites'
import { seatAnswersFormSchema, type SeatAnswersFormValues } from '@/lib/seatAnswersForm'
import { buildTextSchema } from '@/lib/validation'

import { useApiForm } from './useApiForm'
import { useGuestSite } from './useGuestSite'
import { useRecentSites } from './useOpenSiteForm'

export type SeatDraft = SeatAnswersFormValues['seat_answers']

const BLANK_SEAT = { attending: null, name: '', dietary: '' }

/** The invitation of the personal link or code that opened this site on this device, if any. */
export function useRememberedInvitation() {
  const { slug } = useGuestSite()
  const guest = useRecentSites().find((site) => site.slug === slug)?.guest
  const query = useQuery(buildInvitationQuery(slug, guest?.credential))
  return {
    invitation: query.data && { ...guest?.lastAnswer, ...query.data },
    isInvalid: getErrorCode(query.error) === 'guest_not_found',
    forgetInvitation: () => saveRecentSite(slug, { guest: undefined }),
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

function rememberAnswer(answered: Required<Invitation>): void {
  const { slug, credential, rsvp, seats_confirmed } = answered
  queryClient.setQueryData(buildInvitationQuery(slug, credential).queryKey, answered)
  if ('invite_code' in credential) {
    saveRecentSite(slug, { guest: { credential, lastAnswer: { rsvp, seats_confirmed } } })
  }
}

/** Resolves to the invitation with its new answer. */
export function useSubmitRsvp(invitation: Invitation) {
  return useMutation({
    mutationFn: async (seatAnswers: SeatAnswerInput[]): Promise<Required<Invitation>> => ({
      ...invitation,
      ...(await submitRsvp(invitation, seatAnswers)),
      seat_answers: seatAnswers.map((answer, index) => ({
        name: '',
        dietary: '',
        ...invitation.seat_answers?.[index],
        ...answer,
      })),
    }),
    onSuccess: rememberAnswer,
    // The document was fetched before the cutoff. Refetching it replaces the form with the closed state.
    onError: (error) => getErrorCode(error) === 'rsvp_closed' && invalidateGuestSite(),
  })
}

/** `draft` holds unsent answers, which take precedence over the saved ones. */
export function useAnswerForm(
  invitation: Invitation,
  draft: SeatDraft | undefined,
  onSaved: (answered: Invitation) => void,
) {
  const submission = useSubmitRsvp(invitation)
  const seatAnswers = Array.from(
    { length: invitation.seats },
    (_, index) => draft?.[index] ?? invitation.seat_answers?.[index] ?? BLANK_SEAT,
  )
  return useApiForm({
    schema: seatAnswersFormSchema,
    defaultValues: { seat_answers: seatAnswers },
    save: (values) => submission.mutateAsync(values.seat_answers),
    onSaved,
  })
}
