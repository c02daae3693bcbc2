import type { Schema } from '../../src/lib/api/types'
import type { InMemoryApi } from './InMemoryApi'
import { createInMemoryApi } from './records'

export const GUESTS_PATH = '/sites/{site_id}/guests'

export function buildGuest(fields: Partial<Schema<'Guest'>> = {}): Schema<'Guest'> {
  return {
    id: 'guest-1',
    name: 'Conceição Araújo',
    group: '',
    email: '',
    phone: '',
    seats: 1,
    invite_code: 'AB12CD',
    personal_url: 'https://ana-e-leo.example.com/i/token',
    rsvp: 'pending',
    seats_confirmed: 0,
    seat_answers: Array.from({ length: fields.seats ?? 1 }, () => ({ name: '', attending: null, dietary: '' })),
    dietary: '',
    rsvp_source: null,
    answered_at: null,
    save_the_date_sent_at: null,
    invited_at: null,
    reminded_at: null,
    is_unsubscribed: false,
    ...fields,
  }
}

export function buildMailing(fields: Partial<Schema<'Mailing'>> = {}): Schema<'Mailing'> {
  return {
    id: 'mailing-1',
    kind: 'invitation',
    created_at: '2027-01-05T12:00:00Z',
    counts: { sent: 0, sending: 0, queued: 0, skipped: 0, failed: 0 },
    unsent: [],
    ...fields,
  }
}

export function buildImportResult(fields: Partial<Schema<'ImportResult'>> = {}): Schema<'ImportResult'> {
  return {
    guests: [{ row_number: 2, name: 'Olga Prado', group: '', email: '', phone: '', seats: 1 }],
    duplicates: [],
    warnings: [],
    columns: [
      { header: 'Nome', sample: 'Olga Prado', field: 'name' },
      { header: 'Quantos', sample: '3', field: 'ignored' },
    ],
    has_header: true,
    sheet_names: [],
    sheet_index: 0,
    ...fields,
  }
}

export function createGuestListApi(guests: Schema<'Guest'>[], api = createInMemoryApi()): InMemoryApi {
  api.setRows(GUESTS_PATH, guests, buildGuest())
  api.setRows('/sites/{site_id}/guests/{guest_id}/answers', [])
  api.setRows('/sites/{site_id}/guests/{guest_id}/deliveries', [])
  api.setRows('/sites/{site_id}/mailings', [], buildMailing())
  api.setRecord('/sites/{site_id}/mailings/preview', {
    subject: 'Seu convite para o casamento de Ana & Leo',
    greeting: 'Olá, Conceição Araújo!',
    body: 'É com muita alegria que convidamos você para o nosso casamento.',
    button_label: 'Confirmar presença',
    card_url: '/card-images/invitation.jpg',
    colors: { surface: '#ffffff', text: '#222222', heading: '#334433', button: '#334433', on_button: '#ffffff' },
    remaining_email_count: 500,
  })
  return api
}
