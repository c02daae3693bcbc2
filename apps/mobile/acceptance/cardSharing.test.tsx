import { waitFor } from '@testing-library/react-native'

import { pressButton, renderAppOnServer } from '../dev/testing/renderApp'
import { createPublishedSite } from '../dev/testServer/api'

test("the invitation's PDF reaches the share sheet", async () => {
  const couple = await createPublishedSite()
  const { services } = await renderAppOnServer('/cards', { account: couple })

  await pressButton('Invitation')
  await pressButton('PDF')

  await waitFor(() => expect(services.shareFile).toHaveBeenCalled())
  const [{ name, mimeType, bytes }] = services.shareFile.mock.calls[0]
  expect([name, mimeType]).toEqual([`invitation-${couple.site.slug}.pdf`, 'application/pdf'])
  expect(String.fromCharCode(...bytes.slice(0, 4))).toBe('%PDF')
})
