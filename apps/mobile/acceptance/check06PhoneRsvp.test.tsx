import { screen } from '@testing-library/react-native'

import { fillField, pressButton, renderAppOnServer } from '../dev/testing/renderApp'
import { anonymousApi, createPublishedSite } from '../dev/testServer/api'
import { signInAsSpecialist } from '../dev/testServer/staff'

test('check 6: a phone RSVP of "no" recorded by staff replaces the answer, with the source "phone"', async () => {
  const { api, site } = await createPublishedSite()
  const { data: guest } = await api.post(`/sites/${site.id}/guests`, { name: 'Conceição Araújo', seats: 3 })
  const seatAnswers = [{ attending: true }, { attending: true }, { attending: false }]
  await anonymousApi.post('/guest/rsvp', { slug: site.slug, invite_code: guest.invite_code, seat_answers: seatAnswers })
  await renderAppOnServer('/', { account: await signInAsSpecialist() })

  await pressButton('Phone RSVP', 'tab')
  await fillField('Couple or city', site.slug)
  await pressButton(/Ana & Leo/)
  await fillField('Name or invitation code', 'conceicao')
  await pressButton(/Yes, 2\/3/)
  await pressButton('None attending')
  await pressButton('Record the answer')

  expect(await screen.findByRole('button', { name: 'No' })).toHaveTextContent(/Conceição Araújo/)
  const { data: answeredGuest } = await api.get(`/sites/${site.id}/guests/${guest.id}`)
  expect(answeredGuest).toMatchObject({ rsvp: 'no', seats_confirmed: 0, rsvp_source: 'phone' })
})
