import { buildGuest, buildMailing } from '../../dev/inMemoryApi/guestRecords'
import { listRecipients, listUnreachedGuests } from './recipients'

const EARLIER = '2027-01-01T12:00:00Z'
const LATER = '2027-01-06T12:00:00Z'
const guests = [
  buildGuest({ id: 'new' }),
  buildGuest({ id: 'invited', invited_at: EARLIER }),
  buildGuest({ id: 'reminded', invited_at: LATER, reminded_at: LATER }),
  buildGuest({ id: 'answered', rsvp: 'no' }),
]

test.each([
  ['invitation', 'unsent', ['new']],
  ['reminder', 'unsent', ['invited']],
  ['reminder', 'everyone', ['invited', 'reminded']],
])('the %s for the audience %s goes to %j', (kind, audience, expectedIds) => {
  expect(listRecipients(guests, kind, audience).map((guest) => guest.id)).toEqual(expectedIds)
})

test('a skipped guest is unreached until the message is sent on another channel', () => {
  const unsent = guests.slice(0, 3).map((guest) => ({ guest_id: guest.id, skip_reason: 'no_email' }))

  expect(listUnreachedGuests(guests, buildMailing({ unsent })).map((guest) => guest.id)).toEqual(['new', 'invited'])
})
