import { screen } from '@testing-library/react-native'

import { pressButton, renderAppOnServer } from '../dev/testing/renderApp'
import { anonymousApi, createDraftSite } from '../dev/testServer/api'

test('acceptance check 3: a premium layout opens Purchase, and applies after a sandbox purchase', async () => {
  const couple = await createDraftSite()
  const { data: designs } = await anonymousApi.get('/designs?locale=en')
  const design = designs.results.find(({ premium }) => premium)
  const [layout] = design.layouts
  await renderAppOnServer('/layouts', { account: couple })

  await pressButton(`${design.name}, ${layout.palette_name}, Premium`)
  await pressButton('Use with Premium')
  await pressButton(/^Unlock for/)

  expect(await screen.findByText('Layout applied')).toBeVisible()
  const { data: site } = await couple.api.get(`/sites/${couple.site.id}`)
  expect(site).toMatchObject({ has_premium: true, layout_id: layout.id, effective_layout_id: layout.id })
})
