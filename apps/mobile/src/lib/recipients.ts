import type { components } from '@/generated/api'

type Guest = components['schemas']['Guest']
type Mailing = components['schemas']['Mailing']
type MessageKind = Mailing['kind']

export type Audience = 'selected' | 'unsent' | 'everyone'

export const MESSAGE_KINDS: MessageKind[] = ['save_the_date', 'invitation', 'reminder']

const SENT_AT_FIELDS = {
  save_the_date: 'save_the_date_sent_at',
  invitation: 'invited_at',
  reminder: 'reminded_at',
} as const

// A failed delivery has no skip reason.
const UNREACHED_REASONS = ['no_email', 'unsubscribed', null]

/** Reads the `kind` route parameter. */
export function parseMessageKind(text: string | undefined): MessageKind {
  return MESSAGE_KINDS.find((kind) => kind === text) ?? 'invitation'
}

/** A reminder is for invited guests who have not answered. A guest who has answered is due nothing. */
export function listRecipients(guests: Guest[], kind: MessageKind, audience: Exclude<Audience, 'selected'>): Guest[] {
  const candidates =
    kind === 'reminder' ? guests.filter((guest) => guest.rsvp === 'pending' && guest.invited_at) : guests
  return audience === 'everyone'
    ? candidates
    : candidates.filter((guest) => guest.rsvp === 'pending' && !guest[SENT_AT_FIELDS[kind]])
}

export function canReceiveEmail(guest: Guest): boolean {
  return guest.email !== '' && !guest.is_unsubscribed
}

/** The guests whom `mailing` could not reach by e-mail, and who have not had the message on another channel since. */
export function listUnreachedGuests(guests: Guest[], mailing: Mailing): Guest[] {
  const unsentDeliveries = new Map(mailing.unsent.map((delivery) => [delivery.guest_id, delivery]))
  return guests.filter((guest) => {
    const delivery = unsentDeliveries.get(guest.id)
    if (!delivery || !UNREACHED_REASONS.includes(delivery.skip_reason)) return false
    const sentAt = guest[SENT_AT_FIELDS[mailing.kind]]
    return sentAt === null || Date.parse(sentAt) < Date.parse(mailing.created_at)
  })
}
