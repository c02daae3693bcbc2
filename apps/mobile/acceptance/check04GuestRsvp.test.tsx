import { act, fireEvent, screen } from '@testing-library/react-native'
import axios from 'axios'

import { fillField, pressButton, renderAppOnServer } from '../dev/testing/renderApp'
import { SERVER_URL } from '../dev/testServer/api'
import { createInvitation, fetchInvitedGuest } from '../dev/testServer/rsvp'

async function submitWebForms({ site, guest }) {
  const lookupForm = new URLSearchParams({ invite_code: guest.invite_code })
  const seatPage = await axios.post(`${SERVER_URL}/s/${site.slug}/rsvp`, lookupForm.toString(), { adapter: 'http' })
  const [, formPath] = seatPage.data.match(/<form [^>]*action="([^"]+)"/)
  await axios.post(`${SERVER_URL}${formPath}`, 'attending-0=yes&attending-1=yes&attending-2=no', { adapter: 'http' })
}

test('check 4: an answer on the site for 2 of 3 seats shows in the Guests tab, with the source site', async () => {
  const invitation = await createInvitation()

  await submitWebForms(invitation)
  await renderAppOnServer('/guests', { account: invitation })

  expect(await screen.findByText('Yes, 2/3')).toBeVisible()
  expect(screen.getByText(/on the site/)).toBeVisible()
})

test('check 4 in the app: the same answer by invite code is recorded with the source app', async () => {
  const invitation = await createInvitation({ locale: 'en' })
  await renderAppOnServer('/guest')

  await fillField('Site address or invitation code', invitation.guest.invite_code)
  await pressButton('Open the site')
  await pressButton('Only some of us')
  for (const [index, label] of ['Attending', 'Attending', 'Not attending'].entries()) {
    const choices = await screen.findAllByRole('radio', { name: label })
    await act(async () => fireEvent.press(choices[index]))
  }
  await pressButton('Send answer')

  await screen.findByText('See you there!')
  expect(await fetchInvitedGuest(invitation)).toMatchObject({ rsvp: 'yes', seats_confirmed: 2, rsvp_source: 'app' })
})
