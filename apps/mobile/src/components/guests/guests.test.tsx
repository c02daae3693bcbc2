import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { buildGuest, buildImportResult, createGuestListApi, GUESTS_PATH } from '../../../dev/inMemoryApi/guestRecords'
import { fillField, pressButton, renderApp } from '../../../dev/testing/renderApp'
import { createTestFiles } from '../../../dev/testing/testFiles'
import RsvpBadge from './RsvpBadge'

// Each row draws one badge, so the badge's calls count the rows that render.
jest.mock('./RsvpBadge', () => ({ __esModule: true, default: jest.fn(jest.requireActual('./RsvpBadge').default) }))

const SEARCH_LABEL = 'Search by name or group'
const IMPORT_PATH = `${GUESTS_PATH}/import`
const GUESTS = [
  buildGuest({ id: 'angela', name: 'Ângela Sá', group: 'Trabalho', seats: 2 }),
  buildGuest({ id: 'conceicao', seats: 3, rsvp: 'yes', seats_confirmed: 2, rsvp_source: 'site' }),
  buildGuest({ id: 'zeca', name: 'Zeca Lins', rsvp: 'no', rsvp_source: 'phone' }),
]

function buildLongList() {
  return Array.from({ length: 3000 }, (_, index) => buildGuest({ id: `guest-${index}`, name: `Pessoa ${index}` }))
}

async function openGuests(guests = GUESTS, url = '/guests') {
  const api = createGuestListApi(guests)
  return { api, ...(await renderApp(url, { api })) }
}

test('a row shows the answer and its source', async () => {
  await openGuests()

  expect(await screen.findByRole('button', { name: /Conceição/ })).toHaveTextContent(/on the site.*Yes, 2\/3/)
})

test('the confirmed section counts invitations and confirmed people', async () => {
  await openGuests([GUESTS[1]])

  expect(await screen.findByText('1 invitation · 2 people')).toBeVisible()
})

test('search ignores accents', async () => {
  await openGuests()

  await fillField(SEARCH_LABEL, 'angela sa')

  expect(screen.getByText('Ângela Sá')).toBeVisible()
  expect(screen.queryByText('Zeca Lins')).toBeNull()
})

test('a match on a companion names that companion', async () => {
  const seats = ['Zeca Lins', 'Olga Prado'].map((name) => ({ name, attending: null, dietary: '' }))
  await openGuests([buildGuest({ name: 'Zeca Lins', seats: 2, seat_answers: seats })])

  await fillField(SEARCH_LABEL, 'olga')

  expect(screen.getByRole('button', { name: /Zeca Lins/ })).toHaveTextContent(/with Olga Prado/)
})

test('the group filter hides other groups', async () => {
  await openGuests()

  await pressButton('Filter by group')
  await pressButton(/Trabalho/, 'radio')

  expect(screen.getByText('All 1')).toBeVisible()
  expect(screen.queryByText('Zeca Lins')).toBeNull()
})

test('a keystroke in a list of 3,000 guests re-renders only the visible rows', async () => {
  await openGuests(buildLongList())
  await screen.findByText('Pessoa 0')
  RsvpBadge.mockClear()

  await fillField(SEARCH_LABEL, '7')

  const renderedNames = new Set(RsvpBadge.mock.calls.map(([{ guest }]) => guest.name))
  expect(screen.getByText('Pessoa 17')).toBeVisible()
  // A match that was mounted before the keystroke is memoized, so this one is from beyond the first viewport.
  expect(renderedNames).toContain('Pessoa 57')
  expect(RsvpBadge.mock.calls.length).toBeLessThan(30)
})

test('3,000 guests are searchable after a restart without a connection', async () => {
  const app = await openGuests(buildLongList())
  await waitFor(() => expect(app.services.userStorage.getItem('REACT_QUERY_OFFLINE_CACHE')).toContain('Pessoa 2999'))
  await app.setConnected(false)
  await app.restart()

  await fillField(SEARCH_LABEL, '2999')

  expect(await screen.findByText('Pessoa 2999')).toBeVisible()
})

test('multi-select deletes the chosen guests', async () => {
  const { api } = await openGuests()
  api.respond('post', `${GUESTS_PATH}/delete`, () => undefined)

  fireEvent(await screen.findByRole('button', { name: /Ângela/ }), 'longPress')
  await pressButton(/Zeca/, 'checkbox')
  await pressButton('Delete')

  expect(api.listRequests('post', `${GUESTS_PATH}/delete`)[0].body).toEqual({ guest_ids: ['angela', 'zeca'] })
})

test('a new guest shows in the list after saving', async () => {
  await openGuests([])

  await pressButton('Add one by one')
  await fillField('Name on the invitation', 'Olga Prado')
  await pressButton('Increase: Seats')
  await pressButton('Save')

  expect(await screen.findByRole('button', { name: /Olga Prado/ })).toHaveTextContent(/2 seats/)
})

test('an unfinished phone is refused beside its field', async () => {
  await openGuests([], '/guests/new')

  await fillField('Mobile', '819987')
  await pressButton('Save')

  expect(screen.getByText('Check the number, with its area code.')).toBeVisible()
})

test('an edit of the name sends only the name', async () => {
  const { api } = await openGuests(GUESTS, '/guests/angela/edit')

  await fillField('Name on the invitation', 'Ângela Sá Lins')
  await pressButton('Save')

  expect(api.listRequests('patch', `${GUESTS_PATH}/{guest_id}`)[0].body).toEqual({ name: 'Ângela Sá Lins' })
})

test('a recorded answer holds the seat and its dietary note', async () => {
  const { api } = await openGuests([buildGuest()], '/guests/guest-1/answer')

  await pressButton('Coming', 'radio')
  await fillField('Dietary note', 'Vegana')
  await pressButton('Save')

  expect(api.listRequests('post', `${GUESTS_PATH}/{guest_id}/answers`)[0].body).toEqual({
    seat_answers: [{ attending: true, name: '', dietary: 'Vegana' }],
  })
})

test('an answer needs a choice for each seat', async () => {
  await openGuests([buildGuest()], '/guests/guest-1/answer')

  await pressButton('Save')

  expect(screen.getByText('Choose whether this person is coming.')).toBeVisible()
})

test('an import commits with the corrected mapping', async () => {
  const { api } = await openGuests([], '/guests/paste')
  api.respond('post', IMPORT_PATH, () => buildImportResult())
  await fillField('One invitation per line', 'Olga Prado\t3')
  await pressButton('Continue')

  await pressButton('Columns')
  await pressButton(/Quantos/)
  await pressButton('Seats', 'radio')
  await pressButton('Import 1 invitation')

  expect(api.listRequests('post', IMPORT_PATH).at(-1).body).toEqual({
    text: 'Olga Prado\t3',
    column_fields: ['name', 'seats'],
    dry_run: false,
  })
})

test('going back from the review keeps the pasted names', async () => {
  const { api } = await openGuests([], '/guests/import')
  api.respond('post', IMPORT_PATH, () => buildImportResult())
  await pressButton('Paste names')
  await fillField('One invitation per line', 'Olga Prado')
  await pressButton('Continue')
  await screen.findByText('Check the list')

  await pressButton('Back')

  expect(await screen.findByDisplayValue('Olga Prado')).toBeVisible()
})

test('an unusable file gets a message that names the cause', async () => {
  const api = createGuestListApi([])
  api.fail('post', IMPORT_PATH, 400, 'name_column_missing', 'file')
  const files = createTestFiles({ documents: [{ name: 'orcamento.csv', bytes: 'Data;Valor' }] })
  await renderApp('/guests/import', { api, services: { files } })

  await pressButton('Choose a file')

  expect(await screen.findByText(/A column with the names is missing/)).toBeVisible()
})
