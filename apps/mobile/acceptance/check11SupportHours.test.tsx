import { screen } from '@testing-library/react-native'
import { Settings } from 'luxon'

import { pressButton, renderAppOnServer } from '../dev/testing/renderApp'
import { createDraftSite } from '../dev/testServer/api'

test('check 11: on a Sunday at 10:00 in Brasília, Support shows "Closed — opens Monday 8:00"', async () => {
  Settings.now = () => Date.parse('2027-01-10T10:00:00-03:00')
  await renderAppOnServer('/account', { account: await createDraftSite() })

  await pressButton(/Support/)

  expect(await screen.findByText('Brasília time')).toBeVisible()
  expect(screen.getByText('Closed — opens Monday 8:00')).toBeVisible()
})
