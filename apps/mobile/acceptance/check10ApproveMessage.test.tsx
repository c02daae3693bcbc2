import { screen } from '@testing-library/react-native'

import { pressButton, renderAppOnServer } from '../dev/testing/renderApp'
import { anonymousApi, createPublishedSite } from '../dev/testServer/api'

test('check 10: a message that the couple approves appears on the guest site', async () => {
  const couple = await createPublishedSite()
  const app = await renderAppOnServer('/messages', { account: couple })
  await screen.findByText('Kind words land here')
  await anonymousApi.post('/guest/messages', { slug: couple.site.slug, author: 'Tia Lúcia', body: 'Sejam felizes!' })

  await pressButton('Approve')
  await screen.findByRole('button', { name: 'Hide from the wall' })
  await app.restart(`/s/${couple.site.slug}`)

  expect(await screen.findByText('“Sejam felizes!”')).toBeVisible()
})
