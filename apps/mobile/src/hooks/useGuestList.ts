import { useMemo, useState } from 'react'

import type { Guest } from '@/lib/api/guests'
import { buildGuestListItems, filterGuests, type Rsvp } from '@/lib/guestList'

export interface GuestFilter {
  search: string
  rsvp: Rsvp | null
  group: string | null
}

const NO_FILTER: GuestFilter = { search: '', rsvp: null, group: null }

export function useGuestFilter(guests: Guest[] | undefined) {
  const [filter, setFilter] = useState(NO_FILTER)
  // Not deferred: FlashList resizes its layout table while rendering, so an interrupted render makes it throw.
  const { search, rsvp, group } = filter

  const matchingGuests = useMemo(() => filterGuests(guests ?? [], search, group), [guests, search, group])
  const visibleGuests = useMemo(
    () => (rsvp ? matchingGuests.filter((guest) => guest.rsvp === rsvp) : matchingGuests),
    [matchingGuests, rsvp],
  )
  const items = useMemo(() => buildGuestListItems(visibleGuests), [visibleGuests])

  return {
    filter,
    isFiltered: search !== '' || rsvp !== null || group !== null,
    /** The guests that match the search and the group, whatever their answer. */
    matchingGuests,
    visibleGuests,
    items,
    changeFilter: (changes: Partial<GuestFilter>) => setFilter((current) => ({ ...current, ...changes })),
    clearFilter: () => setFilter(NO_FILTER),
  }
}
