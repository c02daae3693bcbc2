import { screen } from '@testing-library/react-native'

import { fillField, pressButton, renderAppOnServer } from '../dev/testing/renderApp'
import { createPublishedSite } from '../dev/testServer/api'

test('check 12: sending invitations completes and lists the guest without an e-mail as skipped', async () => {
  const couple = await createPublishedSite()
  await couple.api.post(`/sites/${couple.site.id}/guests`, { name: 'Olga Prado', email: 'olga@example.com' })
  await renderAppOnServer('/guests', { account: couple })
  await pressButton('Add a guest')
  await fillField('Name on the invitation', 'Teresa Barros')
  await pressButton('Save')

  await pressButton('Send')
  await pressButton('Send by e-mail (1)')

  expect(await screen.findByText('Sending complete')).toBeVisible()
  expect(screen.getByText('1 sent')).toBeVisible()
  expect(screen.getByText('1 skipped')).toBeVisible()
  expect(screen.getByRole('button', { name: /Teresa Barros/ })).toHaveTextContent(/No e-mail/)
})
