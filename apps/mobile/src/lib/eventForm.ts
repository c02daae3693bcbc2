import { DateTime } from 'luxon'
import { z } from 'zod'

import type { components } from '@/generated/api'
import limits from '@/generated/limits.json'

import { buildTextSchema, requiredValueSchema } from './validation'

type Schemas = components['schemas']

export const DEFAULT_START_TIME = '17:00'

const eventLimits = limits.EventInputRequest

export const eventFormSchema = z.object({
  name: buildTextSchema(eventLimits.name),
  date: requiredValueSchema,
  time: requiredValueSchema,
  venue: buildTextSchema(eventLimits.venue),
  address: buildTextSchema(eventLimits.address),
  pin: z.object({ lat: z.number(), lng: z.number() }).nullable(),
})

export type EventFormValues = z.infer<typeof eventFormSchema>

export function getEventPin({ lat, lng }: Schemas['Event']): EventFormValues['pin'] {
  return lat === null || lng === null ? null : { lat, lng }
}

export function toEventFormValues(event: Schemas['Event'], timeZone: string): EventFormValues {
  const { name, venue, address } = event
  const start = DateTime.fromISO(event.starts_at, { zone: timeZone })
  return {
    name,
    venue,
    address,
    pin: getEventPin(event),
    date: start.toFormat('yyyy-MM-dd'),
    time: start.toFormat('HH:mm'),
  }
}

/** `starts_at` has no offset, so the server reads it in the site's time zone. */
export function toEventInput({ date, time, pin, ...texts }: EventFormValues): Schemas['EventInputRequest'] {
  return { ...texts, starts_at: `${date}T${time}:00`, lat: pin?.lat ?? null, lng: pin?.lng ?? null }
}

export function toEventChanges(
  values: EventFormValues,
  changes: Partial<EventFormValues>,
): Schemas['PatchedEventInputRequest'] {
  const { date, time, pin, ...changedTexts } = changes
  const { starts_at, lat, lng } = toEventInput(values)
  return { ...changedTexts, ...((date || time) && { starts_at }), ...(pin !== undefined && { lat, lng }) }
}
