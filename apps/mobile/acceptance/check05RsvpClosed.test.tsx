import { screen } from '@testing-library/react-native'

import { renderAppOnServer } from '../dev/testing/renderApp'
import { getDateInDays } from '../dev/testServer/api'
import { createInvitation } from '../dev/testServer/rsvp'

test('check 5: on the wedding day a guest sees "RSVP closed"', async () => {
  const { site } = await createInvitation({ wedding_date: getDateInDays(0), locale: 'en' })

  await renderAppOnServer(`/s/${site.slug}`)

  expect(await screen.findByText('RSVP closed')).toBeVisible()
  expect(screen.queryByRole('button', { name: 'Find my invitation' })).toBeNull()
})
