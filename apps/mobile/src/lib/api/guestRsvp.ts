import { queryOptions, skipToken } from '@tanstack/react-query'

import type { GuestCredential } from '@/lib/recentSites'
import { TRANSIENT_QUERY } from '@/lib/queryClient'

import { sendRequest } from './request'
import type { Schema } from './types'

/** The saved answer is known only through a personal link, or after answering on this device. */
export type Invitation = Pick<Schema<'PersonalInvitation'>, 'slug' | 'name' | 'seats'> &
  Partial<Pick<Schema<'PersonalInvitation'>, 'rsvp' | 'seats_confirmed' | 'seat_answers'>> & {
    credential: GuestCredential
  }

export type SeatAnswerInput = Schema<'SeatAnswerInputRequest'>

export async function fetchInvitationByName(slug: string, name: string): Promise<Invitation> {
  const { token, ...invitation } = await sendRequest('post', '/guest/lookup', { body: { slug, name } })
  return { ...invitation, credential: { token } }
}

export async function fetchInvitation(credential: GuestCredential, slug?: string): Promise<Invitation> {
  const invitation =
    'token' in credential
      ? await sendRequest('get', '/guest/invitations/{token}', { params: credential })
      : await sendRequest('post', '/guest/lookup', { body: { slug, ...credential } })
  return { ...invitation, credential }
}

export function buildInvitationQuery(slug: string, credential: GuestCredential | undefined) {
  return queryOptions({
    queryKey: ['guestInvitation', slug, credential],
    queryFn: credential ? () => fetchInvitation(credential, slug) : skipToken,
    ...TRANSIENT_QUERY,
  })
}

export function submitRsvp(
  invitation: Invitation,
  seatAnswers: SeatAnswerInput[],
): Promise<Schema<'RsvpConfirmation'>> {
  return sendRequest('post', '/guest/rsvp', {
    body: { slug: invitation.slug, ...invitation.credential, seat_answers: seatAnswers, source: 'app' },
  })
}
