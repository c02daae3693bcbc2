/** Reads the API's list responses from standard input, and prints the milliseconds of the app's work on them. */
import { readFileSync } from 'node:fs'

import { dehydrate, hydrate, QueryClient, replaceEqualDeep } from '@tanstack/react-query'

import type { components } from '@/generated/api'
import { buildGuestListItems, filterGuests, listGroups } from '@/lib/guestList'
import { buildPhotoRows } from '@/lib/photoRows'

const REPETITION_COUNT = 9
const PHONE_WIDTH = 390

const bodies = JSON.parse(readFileSync(0, 'utf8')) as Record<string, string>
const parseGuests = (): components['schemas']['Guest'][] => JSON.parse(bodies.guests).results

/** Returns the median. `createInput` runs outside the timed part. */
function timeWork<Input>(createInput: () => Input, work: (input: Input) => unknown): number {
  const durations = Array.from({ length: REPETITION_COUNT }, () => {
    const input = createInput()
    const startedAt = performance.now()
    work(input)
    return performance.now() - startedAt
  })
  return durations.sort((a, b) => a - b)[Math.floor(REPETITION_COUNT / 2)]
}

const guests = parseGuests()
const queryClient = new QueryClient()
Object.entries(bodies).forEach(([name, body]) => queryClient.setQueryData([name], JSON.parse(body).results))
const serializeCache = () => JSON.stringify(dehydrate(queryClient))
const searchGuests = (rows: typeof guests) => buildGuestListItems(filterGuests(rows, 'mar', null))

const durations = {
  'Parse the guest list': timeWork(() => null, parseGuests),
  'Merge a refetched guest list': timeWork(parseGuests, (rows) => replaceEqualDeep(guests, rows)),
  'Group the guest list': timeWork(parseGuests, (rows) => [buildGuestListItems(rows), listGroups(rows, 'pt-BR')]),
  'Search guests, first keystroke': timeWork(parseGuests, searchGuests),
  'Search guests, later keystrokes': timeWork(() => guests, searchGuests),
  'Lay out an album': timeWork(
    () => JSON.parse(bodies.photos).results,
    (photos) => buildPhotoRows(photos, 'mosaic', PHONE_WIDTH),
  ),
  'Serialize the cache for storage': timeWork(() => null, serializeCache),
  'Restore the cache at start-up': timeWork(serializeCache, (json) => hydrate(new QueryClient(), JSON.parse(json))),
}
console.log(JSON.stringify(durations))
