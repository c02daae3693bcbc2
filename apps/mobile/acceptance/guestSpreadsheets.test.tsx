import { screen, waitFor } from '@testing-library/react-native'

import { pressButton, renderAppOnServer } from '../dev/testing/renderApp'
import { createTestFiles } from '../dev/testing/testFiles'
import { createPublishedSite } from '../dev/testServer/api'

test('a file imports with a corrected column', async () => {
  const files = createTestFiles({ documents: [{ name: 'lista.csv', bytes: 'Nome;Quantos\nÂngela Sá;3' }] })
  await renderAppOnServer('/guests', { account: await createPublishedSite(), services: { files } })
  await pressButton('Import a list')
  await pressButton('Choose a file')

  await pressButton(/Quantos/)
  await pressButton('Seats', 'radio')
  await screen.findByText('1 new invitation · 3 people')
  await pressButton('Import 1 invitation')

  expect(await screen.findByRole('button', { name: '3 seats' })).toHaveTextContent(/Ângela Sá/)
})

test('an export reaches the share sheet with its accents', async () => {
  const couple = await createPublishedSite()
  await couple.api.post(`/sites/${couple.site.id}/guests`, { name: 'Ângela Sá' })
  const { services } = await renderAppOnServer('/guests/export', { account: couple })

  await pressButton('CSV')

  await waitFor(() => expect(services.shareFile).toHaveBeenCalled())
  expect(Buffer.from(services.shareFile.mock.calls[0][0].bytes).toString()).toContain('Ângela Sá')
})
