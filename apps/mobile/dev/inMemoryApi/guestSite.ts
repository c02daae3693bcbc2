import type { Schema } from '../../src/lib/api/types'
import type { InMemoryApi } from './InMemoryApi'
import { buildPresentation } from './layoutRecords'
import { createInMemoryApi } from './records'

type PublicSite = Schema<'PublicSite'>
type PublicSiteFields = Partial<Omit<PublicSite, 'sections'>> & { sections?: Partial<PublicSite['sections']> }

export function buildPublicEvent(fields: Partial<Schema<'PublicEvent'>> = {}): Schema<'PublicEvent'> {
  return {
    id: 'event-1',
    name: 'Ceremony',
    starts_at: '2090-09-16T20:00:00Z',
    date_text: 'Saturday, September 16, 2090',
    time_text: '5:00 PM',
    venue: 'Capela dos Manguinhos',
    address: 'Av. Rui Barbosa, 409, Recife',
    lat: null,
    lng: null,
    google_maps_url: 'https://maps.example/directions',
    waze_url: 'https://waze.example/directions',
    ...fields,
  }
}

/** A site in English at /s/ana-e-leo, with one event and an open RSVP. Its other sections are hidden. */
export function buildPublicSite({ sections, ...fields }: PublicSiteFields = {}): PublicSite {
  const defaultSections = {
    events: { items: [buildPublicEvent()] },
    rsvp: { is_open: true, deadline_text: 'September 15, 2090' },
  }
  return {
    slug: 'ana-e-leo',
    url: 'https://ana-e-leo.example.com',
    partner_a: 'Ana',
    partner_b: 'Leo',
    couple_names: 'Ana & Leo',
    wedding_date: '2090-09-16',
    wedding_date_text: 'Saturday, September 16, 2090',
    days_until_wedding: 200,
    countdown_ends_at: '2090-09-16T20:00:00Z',
    city: 'Recife',
    locale: 'en',
    time_zone: 'America/Recife',
    country_code: 'BR',
    currency_code: 'BRL',
    support_phone: '',
    cover_photo: null,
    presentation: buildPresentation(),
    hero_target: 'rsvp',
    link_preview_url: '/card-images/link-preview.jpg',
    sections: { ...defaultSections, ...sections } as PublicSite['sections'],
    ...fields,
  }
}

/** An API with `site` and one guest, Davi Rocha, who has 2 seats and has not answered. */
export function createGuestApi(site = buildPublicSite()): InMemoryApi {
  const api = createInMemoryApi()
  const invitation = { slug: site.slug, name: 'Davi Rocha', seats: 2, is_rsvp_open: true }
  const blankSeat = { name: '', attending: null, dietary: '' }

  api.respond('get', '/guest/sites/{slug}', () => site)
  api.respond('post', '/guest/lookup', () => ({ ...invitation, token: 'rsvp-token' }))
  api.respond('get', '/guest/invitations/{token}', () => ({
    ...invitation,
    rsvp: 'pending' as const,
    seats_confirmed: 0,
    seat_answers: [blankSeat, blankSeat],
  }))
  api.respond('post', '/guest/rsvp', ({ body }) => {
    const confirmedCount = body.seat_answers.filter(({ attending }) => attending).length
    return { ...invitation, rsvp: confirmedCount ? 'yes' : 'no', seats_confirmed: confirmedCount } as const
  })
  return api
}
