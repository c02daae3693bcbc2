import { act, fireEvent, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { invalidateGuestSite } from '@/lib/api/guestSite'

import { buildPublicEvent, buildPublicSite, createGuestApi } from '../../../dev/inMemoryApi/guestSite'
import { fillField, pressButton, renderApp } from '../../../dev/testing/renderApp'

const SITE_PATH = '/guest/sites/{slug}'
const HOME_URL = '/s/ana-e-leo'
const LINK_TOKEN = '0123456789abcdef0123456789abcdef'
const ADDRESS_LABEL = 'Site address or invitation code'

function openAsGuest(url, api = createGuestApi()) {
  return renderApp(url, { api, isSignedIn: false })
}

function openSiteWith(fields) {
  return openAsGuest(HOME_URL, createGuestApi(buildPublicSite(fields)))
}

async function submitAddress(text) {
  await fillField(ADDRESS_LABEL, text)
  await pressButton('Open the site')
}

async function searchByName() {
  await fillField('First and last name', 'Davi Rocha')
  await pressButton('Find my invitation')
}

async function chooseSeat(index, label) {
  const choices = await screen.findAllByRole('radio', { name: label })
  await act(async () => fireEvent.press(choices[index]))
}

async function fillSeats() {
  await searchByName()
  await chooseSeat(0, 'Attending')
  await chooseSeat(1, 'Not attending')
  await fillField('Dietary needs (optional)', 'Vegan')
}

describe('opening a site', () => {
  test('an address opens the site without an account', async () => {
    await openAsGuest('/guest')

    await submitAddress('ana-e-leo')

    expect(await screen.findByText('Capela dos Manguinhos')).toBeVisible()
  })

  test('an invite code opens the site and greets its guest', async () => {
    await openAsGuest('/guest')

    await submitAddress('AB1 2CD')

    expect(await screen.findByText('Hello, Davi Rocha!')).toBeVisible()
  })

  test('text that is neither a site nor a code shows an inline error', async () => {
    const api = createGuestApi()
    api.fail('get', SITE_PATH, 404, 'site_not_found')
    api.fail('post', '/guest/lookup', 404, 'guest_not_found')
    await openAsGuest('/guest', api)

    await submitAddress('AB12CD')

    expect(await screen.findByText(/couldn't find that address or code/)).toBeVisible()
  })

  test('a site that was opened before is listed after a restart', async () => {
    const app = await openAsGuest(HOME_URL)
    await screen.findByText('Capela dos Manguinhos')

    await app.restart('/guest')

    expect(await screen.findByRole('button', { name: /Ana & Leo/ })).toBeVisible()
  })

  test('a cached site disappears once it is unpublished', async () => {
    const api = createGuestApi()
    await openAsGuest(HOME_URL, api)
    await screen.findByText('Capela dos Manguinhos')

    api.fail('get', SITE_PATH, 404, 'site_not_published')
    await act(invalidateGuestSite)

    expect(await screen.findByText('This site isn’t published yet')).toBeVisible()
  })
})

describe('the home screen', () => {
  test('the texts are in the language of the site, not of the phone', async () => {
    await openSiteWith({ locale: 'es' })

    expect(await screen.findByText('Cuándo y dónde')).toBeVisible()
  })

  test('only the sections with content have a tab', async () => {
    await openSiteWith({ sections: { story: null } })

    expect(await screen.findAllByRole('tab')).toHaveLength(3)
  })

  test('after the wedding the countdown becomes a thank-you', async () => {
    await openSiteWith({ days_until_wedding: -3 })

    expect(await screen.findByText('Thank you')).toBeVisible()
  })

  test('only an event with a pin has a map', async () => {
    const items = [buildPublicEvent({ lat: -8.04, lng: -34.9 }), buildPublicEvent({ id: 'event-2' })]

    await openSiteWith({ sections: { events: { items } } })

    expect(await screen.findAllByTestId('pin-map')).toHaveLength(1)
  })

  test('add to calendar opens the calendar file of the event', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
    await openAsGuest(HOME_URL)

    await pressButton('Add to calendar')

    expect(openUrl).toHaveBeenCalledWith('https://example.com/s/ana-e-leo/events/event-1.ics')
  })

  test('a tip opens when it is pressed', async () => {
    const items = [
      { id: 'tip-1', title: 'Hotels', body_html: '<p>Downtown</p>' },
      { id: 'tip-2', title: 'Dress code', body_html: '<p>Linen</p>' },
    ]
    await openSiteWith({ sections: { tips: { items } } })

    await pressButton('Dress code')

    expect(screen.getByText(/Linen/)).toBeVisible()
  })
})

describe('RSVP', () => {
  test('an answer is sent for each seat, with the source app', async () => {
    const api = createGuestApi()
    await openAsGuest(`${HOME_URL}/rsvp`, api)

    await fillSeats()
    await pressButton('Send answer')

    await screen.findByText('See you there!')
    expect(api.listRequests('post', '/guest/rsvp')[0].body).toMatchObject({
      token: 'rsvp-token',
      source: 'app',
      seat_answers: [{ attending: true, dietary: 'Vegan' }, { attending: false }],
    })
  })

  test('an unanswered seat stops the answer', async () => {
    const api = createGuestApi()
    await openAsGuest(`${HOME_URL}/rsvp`, api)

    await searchByName()
    await chooseSeat(0, 'Attending')
    await pressButton('Send answer')

    expect(await screen.findByText('Choose whether this person is attending.')).toBeVisible()
    expect(api.listRequests('post', '/guest/rsvp')).toEqual([])
  })

  test('changing the answer starts from the one just sent', async () => {
    await openAsGuest(`${HOME_URL}/rsvp`)
    await fillSeats()
    await pressButton('Send answer')

    await pressButton('Change answer')

    expect(await screen.findByDisplayValue('Vegan')).toBeVisible()
  })

  test('a personal link answers for everyone with one button', async () => {
    await openAsGuest(`${HOME_URL}/i/${LINK_TOKEN}`)

    await pressButton('Yes, we’re all coming')

    expect(await screen.findByText(/2 seats are confirmed/)).toBeVisible()
  })

  test('an answer given with a code is still shown after a restart', async () => {
    const app = await openAsGuest('/guest')
    await submitAddress('AB1 2CD')
    await pressButton('Yes, we’re all coming')
    await screen.findByText(/2 seats are confirmed/)

    await app.restart(HOME_URL)

    expect(await screen.findByText(/2 seats are confirmed/)).toBeVisible()
  })

  test("someone else's invitation can be dismissed", async () => {
    await openAsGuest(`${HOME_URL}/i/${LINK_TOKEN}`)

    await pressButton("This isn't my invitation")

    expect(screen.queryByText(/Davi Rocha/)).toBeNull()
  })

  test('namesakes are asked for their code', async () => {
    const api = createGuestApi()
    api.fail('post', '/guest/lookup', 409, 'namesakes', 'name')
    await openAsGuest(`${HOME_URL}/rsvp`, api)

    await searchByName()

    expect(await screen.findByText(/More than one invitation/)).toBeVisible()
    expect(screen.getByLabelText('Invitation code')).toBeVisible()
  })

  test('a refusal is explained in the language of the site', async () => {
    const api = createGuestApi(buildPublicSite({ locale: 'pt-BR' }))
    api.fail('post', '/guest/lookup', 429, 'too_many_lookups')
    await openAsGuest(`${HOME_URL}/rsvp`, api)

    await fillField('Nome e sobrenome', 'Davi Rocha')
    await pressButton('Buscar meu convite')

    expect(await screen.findByText(/muitas tentativas/)).toBeVisible()
  })

  test('going offline disables sending and keeps what was typed', async () => {
    const app = await openAsGuest(`${HOME_URL}/rsvp`)
    await fillSeats()

    await app.setConnected(false)

    expect(screen.getByRole('button', { name: 'Send answer' })).toBeDisabled()
    expect(screen.getByDisplayValue('Vegan')).toBeVisible()
  })

  test('a new look-up after the token has expired restores what was typed', async () => {
    const api = createGuestApi()
    api.fail('post', '/guest/rsvp', 403, 'rsvp_token_expired', 'token')
    await openAsGuest(`${HOME_URL}/rsvp`, api)
    await fillSeats()
    await pressButton('Send answer')

    await pressButton('Find my invitation')
    await searchByName()

    expect(await screen.findByDisplayValue('Vegan')).toBeVisible()
  })

  test('a cutoff that passes while the form is open shows the closed state', async () => {
    const api = createGuestApi()
    await openAsGuest(`${HOME_URL}/rsvp`, api)
    await fillSeats()

    api.fail('post', '/guest/rsvp', 409, 'rsvp_closed')
    api.respond('get', SITE_PATH, () => buildPublicSite({ sections: { rsvp: { is_open: false, deadline_text: '' } } }))
    await pressButton('Send answer')

    expect(await screen.findByText('RSVP closed')).toBeVisible()
  })
})
