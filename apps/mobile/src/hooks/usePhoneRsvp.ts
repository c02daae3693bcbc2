import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useState } from 'react'

import {
  buildGuestSearchQuery,
  buildSiteSearchQuery,
  buildStaffGuestQuery,
  recordPhoneRsvp,
  type StaffGuest,
} from '@/lib/api/staffConsole'
import type { Schema } from '@/lib/api/types'
import { seatAnswersFormSchema, toSeatAnswersFormValues } from '@/lib/seatAnswersForm'

import { useApiForm } from './useApiForm'
import { useApiMutation } from './useApiMutation'
import { useDebouncedValue } from './useDebouncedValue'
import type { ScreenQuery } from './useScreenQuery'

const MIN_SEARCH_LENGTH = 2

function useSearchText() {
  const [text, setText] = useState('')
  const search = useDebouncedValue(text.trim())
  return { text, setText, search, isSearching: search.length >= MIN_SEARCH_LENGTH }
}

export function useSiteSearch() {
  const { search, ...state } = useSearchText()
  const query = useQuery({
    ...buildSiteSearchQuery(search),
    enabled: state.isSearching,
    placeholderData: keepPreviousData,
  })
  return { ...state, query }
}

export function useStaffGuestSearch(siteId: string) {
  const { search, ...state } = useSearchText()
  const query = useQuery({
    ...buildGuestSearchQuery(siteId, search),
    enabled: state.isSearching,
    placeholderData: keepPreviousData,
  })
  return { ...state, query }
}

export type StaffSearch<Result> = Omit<ReturnType<typeof useSiteSearch>, 'query'> & { query: ScreenQuery<Result[]> }

export function useStaffGuest(siteId: string, guestId: string) {
  return useQuery(buildStaffGuestQuery(siteId, guestId))
}

export function usePhoneRsvpForm(siteId: string, guest: StaffGuest, onSaved: () => void) {
  const recording = useApiMutation(['guests'], (body: Schema<'RsvpInputRequest'>) =>
    recordPhoneRsvp(siteId, guest.id, body),
  )
  return useApiForm({
    schema: seatAnswersFormSchema,
    defaultValues: toSeatAnswersFormValues(guest.seat_answers.map((seat) => ({ ...seat, dietary: '' }))),
    // Staff cannot read earlier dietary notes, so a blank note is omitted and the stored one is kept.
    save: ({ seat_answers: seats }) =>
      recording.mutateAsync({ seat_answers: seats.map((seat) => ({ ...seat, dietary: seat.dietary || undefined })) }),
    onSaved,
  })
}
