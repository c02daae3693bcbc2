import { useMutation, useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import {
  buildGuestsQuery,
  buildRsvpRecordsQuery,
  createGuest,
  deleteGuests,
  type Guest,
  type GuestExport,
  recordRsvp,
  regroupGuests,
  type RsvpInput,
  shareGuestExport,
  updateGuest,
} from '@/lib/api/guests'
import { showErrorToast } from '@/lib/feedback'
import { buildGuestFormSchema, groupSchema, toGuestFormValues } from '@/lib/guestForm'
import { listGroups } from '@/lib/guestList'
import { seatAnswersFormSchema, toSeatAnswersFormValues } from '@/lib/seatAnswersForm'

import { useApiForm } from './useApiForm'
import { useApiMutation } from './useApiMutation'
import { useRecordForm } from './useRecordForm'
import { useSite } from './useSite'

export function useGuests() {
  return useQuery(buildGuestsQuery(useSite().id))
}

export function useGuest(guestId: string) {
  return useQuery({
    ...buildGuestsQuery(useSite().id),
    select: (guests) => guests.find((guest) => guest.id === guestId) ?? null,
  })
}

export function useGuestGroups(): string[] {
  const { locale } = useSite()
  const guests = useGuests().data
  return useMemo(() => listGroups(guests ?? [], locale), [guests, locale])
}

export function useRsvpRecords(guestId: string) {
  return useQuery(buildRsvpRecordsQuery(useSite().id, guestId))
}

export function useGuestForm(guest: Guest | undefined, onSaved: () => void) {
  const site = useSite()
  return useRecordForm({
    recordId: guest?.id,
    topics: ['guests'],
    schema: buildGuestFormSchema(site.country_code),
    defaultValues: toGuestFormValues(guest, site.country_code),
    createRecord: (values, key) => createGuest(site.id, values, key),
    updateRecord: (guestId, changes) => updateGuest(site.id, guestId, changes),
    onSaved,
  })
}

export function useRsvpForm(guest: Guest, onSaved: () => void) {
  const site = useSite()
  const recording = useApiMutation(['guests'], (input: RsvpInput) => recordRsvp(site.id, guest.id, input))
  return useApiForm({
    schema: seatAnswersFormSchema,
    defaultValues: toSeatAnswersFormValues(guest.seat_answers),
    save: (values) => recording.mutateAsync(values),
    onSaved,
  })
}

export function useRegroupForm(guestIds: string[], onSaved: () => void) {
  const site = useSite()
  const regrouping = useApiMutation(['guests'], (group: string) => regroupGuests(site.id, guestIds, group))
  return useApiForm({
    schema: z.object({ group: groupSchema }),
    defaultValues: { group: '' },
    save: ({ group }) => regrouping.mutateAsync(group),
    onSaved,
  })
}

export function useDeleteGuests() {
  const site = useSite()
  return useApiMutation(['guests'], (guestIds: string[]) => deleteGuests(site.id, guestIds))
}

export function useGuestExport() {
  const { t } = useTranslation()
  const site = useSite()
  return useMutation({
    mutationFn: (query: GuestExport) =>
      shareGuestExport(
        site.id,
        query,
        `${t(`guests.export.${query.kind}.fileName`)}-${site.slug}.${query.file_format}`,
      ),
    onError: showErrorToast,
  })
}
