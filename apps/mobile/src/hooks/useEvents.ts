import { useQuery } from '@tanstack/react-query'

import {
  buildEventsQuery,
  createEvent,
  deleteEvent,
  type EventInput,
  updateEvent,
  type WeddingEvent,
} from '@/lib/api/events'
import { eventFormSchema, toEventChanges, toEventFormValues, toEventInput } from '@/lib/eventForm'

import { useApiForm } from './useApiForm'
import { useApiMutation } from './useApiMutation'
import { useSite } from './useSite'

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
  // The site's publish blockers depend on its events.
  const creation = useApiMutation(['events', 'site'], (input: EventInput, key) => createEvent(site.id, input, key))
  const update = useApiMutation(['events'], ({ id, ...changes }: Partial<EventInput> & { id: string }) =>
    updateEvent(site.id, id, changes),
  )

  return useApiForm({
    schema: eventFormSchema,
    defaultValues: event
      ? toEventFormValues(event, site.time_zone)
      : { name: '', date: site.wedding_date, time: '17:00', venue: '', address: '', pin: null },
    save: (values, changes) =>
      event
        ? update.mutateAsync({ id: event.id, ...toEventChanges(values, changes) })
        : creation.mutateAsync(toEventInput(values)),
    onSaved,
  })
}

export function useDeleteEvent() {
  const site = useSite()
  return useApiMutation(['events', 'site'], (eventId: string) => deleteEvent(site.id, eventId))
}
