import { screen } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { fillField, pickDateTime, pressButton, renderAppOnServer } from '../dev/testing/renderApp'
import { createAccount, createDraftSite, createUniqueName, getDateInDays } from '../dev/testServer/api'

async function submitNewSite(account, slug) {
  await renderAppOnServer('/', { account })
  await fillField('Your name', 'Ana')
  await fillField("Your partner's name", 'Leo')
  await pickDateTime('Wedding date', getDateInDays(200))
  await fillField('City', 'Recife')
  await fillField('Site address', slug)
  await pressButton('Create our site')
}

test('check 1: a new couple creates a site, which is a draft at its subdomain', async () => {
  // Both platforms share one server, and a slug is unique.
  const slug = createUniqueName(`ana-e-leo-${Platform.OS}`)

  await submitNewSite(await createAccount(), slug)
  await pressButton('Decide later')

  expect(await screen.findByRole('switch', { name: 'Draft' })).not.toBeChecked()
  expect(screen.getAllByText(new RegExp(`^${slug}\\.localhost`))[0]).toBeVisible()
})

test('check 2: a taken slug shows an inline error and creates no site', async () => {
  const { site } = await createDraftSite({ slug: createUniqueName('ana-e-leo') })
  const account = await createAccount()

  await submitNewSite(account, site.slug)

  await screen.findByRole('button', { name: 'Create our site', busy: false })
  expect(screen.getByRole('alert')).toHaveTextContent(/This address is taken/)
  expect((await account.api.get('/sites')).data.count).toBe(0)
})
