/** Searches, counts and groups the cached guest list. */
import type { components } from '@/generated/api'

import { foldText } from './text'

type Guest = components['schemas']['Guest']

export type Rsvp = Guest['rsvp']

export interface GuestTotals {
  invitationCount: number
  peopleCount: number
}

export type GuestListItem =
  | ({ type: 'heading'; key: Rsvp } & GuestTotals)
  | { type: 'guest'; key: string; guest: Guest; isFirst: boolean; isLast: boolean }

const SECTION_ORDER: Rsvp[] = ['yes', 'pending', 'no']

// A cached guest never changes in place, so its folded text is computed once and not for each keystroke.
const searchTexts = new WeakMap<Guest, string>()

function getSearchText(guest: Guest): string {
  let text = searchTexts.get(guest)
  if (text === undefined) {
    const seatNames = guest.seat_answers.map((seat) => seat.name)
    text = foldText([guest.name, guest.group, guest.invite_code, ...seatNames].join(' '))
    searchTexts.set(guest, text)
  }
  return text
}

function splitSearch(search: string): string[] {
  return foldText(search).split(/\s+/).filter(Boolean)
}

/** Every word of `search` must occur in the name, group, code or a companion's name. A null `group` means any. */
export function filterGuests(guests: Guest[], search: string, group: string | null): Guest[] {
  const words = splitSearch(search)
  return guests.filter(
    (guest) => (group === null || guest.group === group) && words.every((word) => getSearchText(guest).includes(word)),
  )
}

/** Returns the name of the companion who explains a match that the invitation's name and group do not. */
export function findMatchingCompanion(guest: Guest, search: string): string | undefined {
  const words = splitSearch(search).filter((word) => !foldText(`${guest.name} ${guest.group}`).includes(word))
  return guest.seat_answers.find(({ name }) => words.some((word) => foldText(name).includes(word)))?.name
}

export function countGuests(guests: Guest[], seatField: 'seats' | 'seats_confirmed' = 'seats'): GuestTotals {
  return { invitationCount: guests.length, peopleCount: guests.reduce((sum, guest) => sum + guest[seatField], 0) }
}

export function buildGuestListItems(guests: Guest[]): GuestListItem[] {
  return SECTION_ORDER.flatMap((rsvp): GuestListItem[] => {
    const sectionGuests = guests.filter((guest) => guest.rsvp === rsvp)
    if (sectionGuests.length === 0) return []
    const totals = countGuests(sectionGuests, rsvp === 'yes' ? 'seats_confirmed' : 'seats')
    const rows = sectionGuests.map((guest, index) => ({
      type: 'guest' as const,
      key: guest.id,
      guest,
      isFirst: index === 0,
      isLast: index === sectionGuests.length - 1,
    }))
    return [{ type: 'heading', key: rsvp, ...totals }, ...rows]
  })
}

export function listGroups(guests: Guest[], locale: string): string[] {
  const groups = new Set(guests.map((guest) => guest.group).filter(Boolean))
  return [...groups].sort(new Intl.Collator(locale).compare)
}

/** Reads the `guestIds` route parameter, which joins ids with commas. */
export function selectGuests(guests: Guest[], guestIdsParam: string | undefined): Guest[] {
  const guestIds = new Set(guestIdsParam?.split(','))
  return guests.filter((guest) => guestIds.has(guest.id))
}

export function buildGuestIdsParam(guests: Pick<Guest, 'id'>[]): string {
  return guests.map((guest) => guest.id).join(',')
}
