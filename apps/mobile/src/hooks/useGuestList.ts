import { useCallback, useDeferredValue, useMemo, useState } from 'react'

import type { Guest } from '@/lib/api/guests'
import { buildGuestListItems, filterGuests, type Rsvp } from '@/lib/guestList'

import { useAndroidBack } from './useAndroidBack'

export interface GuestFilter {
  search: string
  rsvp: Rsvp | null
  group: string | null
}

const NO_FILTER: GuestFilter = { search: '', rsvp: null, group: null }

export function useGuestFilter(guests: Guest[] | undefined) {
  const [filter, setFilter] = useState(NO_FILTER)
  // The field shows each keystroke at once, and the list follows.
  const search = useDeferredValue(filter.search)
  const { rsvp, group } = filter

  const matchingGuests = useMemo(() => filterGuests(guests ?? [], search, group), [guests, search, group])
  const visibleGuests = useMemo(
    () => (rsvp ? matchingGuests.filter((guest) => guest.rsvp === rsvp) : matchingGuests),
    [matchingGuests, rsvp],
  )
  const items = useMemo(() => buildGuestListItems(visibleGuests), [visibleGuests])

  return {
    filter,
    isFiltered: filter.search !== '' || rsvp !== null || group !== null,
    /** The guests that match the search and the group, whatever their answer. */
    matchingGuests,
    visibleGuests,
    items,
    changeFilter: (changes: Partial<GuestFilter>) => setFilter((current) => ({ ...current, ...changes })),
    clearFilter: () => setFilter(NO_FILTER),
  }
}

/** `selectedIds` is null outside multi-select, which Android's back button ends. */
export function useGuestSelection() {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null)

  const endSelection = () => setSelectedIds(null)
  const toggleGuest = useCallback((guestId: string) => {
    setSelectedIds((currentIds) => {
      const newIds = new Set(currentIds)
      if (!newIds.delete(guestId)) newIds.add(guestId)
      return newIds
    })
  }, [])

  useAndroidBack(selectedIds !== null, endSelection)

  return {
    selectedIds,
    toggleGuest,
    endSelection,
    setSelection: (guests: Guest[]) => setSelectedIds(new Set(guests.map((guest) => guest.id))),
  }
}
