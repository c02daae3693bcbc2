import { useQuery } from '@tanstack/react-query'

import { buildEventsQuery, createEvent, deleteEvent, updateEvent, type WeddingEvent } from '@/lib/api/events'
import { DEFAULT_START_TIME, eventFormSchema, toEventChanges, toEventFormValues, toEventInput } from '@/lib/eventForm'
import type { Topic } from '@/lib/queryClient'

import { useApiMutation } from './useApiMutation'
import { useRecordForm } from './useRecordForm'
import { useSite } from './useSite'

// The site's publish blockers depend on its events.
const EVENT_TOPICS: Topic[] = ['events', 'site']

export function useEvents() {
  return useQuery(buildEventsQuery(useSite().id))
}

export function useEvent(eventId: string) {
  return useQuery({
    ...buildEventsQuery(useSite().id),
    select: (events) => events.find((event) => event.id === eventId) ?? null,
  })
}

export function useEventForm(event: WeddingEvent | undefined, onSaved: () => void) {
  const site = useSite()
  return useRecordForm({
    recordId: event?.id,
    topics: EVENT_TOPICS,
    schema: eventFormSchema,
    defaultValues: event
      ? toEventFormValues(event, site.time_zone)
      : { name: '', date: site.wedding_date, time: DEFAULT_START_TIME, venue: '', address: '', pin: null },
    createRecord: (values, key) => createEvent(site.id, toEventInput(values), key),
    updateRecord: (eventId, changes, values) => updateEvent(site.id, eventId, toEventChanges(values, changes)),
    onSaved,
  })
}

export function useDeleteEvent() {
  const site = useSite()
  return useApiMutation(EVENT_TOPICS, (eventId: string) => deleteEvent(site.id, eventId))
}
