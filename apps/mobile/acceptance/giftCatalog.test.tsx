import { readFileSync } from 'node:fs'
import path from 'node:path'

import { screen } from '@testing-library/react-native'

import { createTestFiles } from '../dev/testing/testFiles'
import { fillField, pressButton, renderAppOnServer } from '../dev/testing/renderApp'
import { createDraftSite } from '../dev/testServer/api'

const PHOTO_PATH = path.join(__dirname, '../../../server/catalog/static/catalog/pictures/bed.webp')

async function fetchItems({ api, site }) {
  return (await api.get(`/sites/${site.id}/gift-items`)).data.results
}

test("a variant chosen in the catalogue joins the list in the site's language", async () => {
  const couple = await createDraftSite()
  await renderAppOnServer('/gifts?section=catalog', { account: couple })

  await fillField('Search ideas', 'boat trip noronha')
  await screen.findByText('1 idea')
  await pressButton(/Boat trip/)
  await pressButton('Só para nós dois')
  await pressButton('Add to the list')

  await screen.findByText('On the list')
  expect(await fetchItems(couple)).toMatchObject([
    { title: 'Passeio de barco em Fernando de Noronha, só para nós dois', unit_price_cents: 24_000, shares: 5 },
  ])
})

test('the filter sheet narrows the catalogue by category and price', async () => {
  await renderAppOnServer('/gifts?section=catalog', { account: await createDraftSite() })

  await pressButton('Filters')
  await pressButton('Furniture')
  await pressButton('Up to R$100')

  expect(await screen.findByText('No ideas found')).toBeVisible()
})

test('a starter list fills an empty gift list in one tap', async () => {
  await renderAppOnServer('/gifts', { account: await createDraftSite() })

  await pressButton('Use the list: Honeymoon')

  expect(await screen.findByText('Passagens para a lua de mel')).toBeVisible()
})

test('a customised catalogue item keeps its own photo and price', async () => {
  const couple = await createDraftSite()
  const files = createTestFiles({ photos: [{ name: 'cama.webp', bytes: readFileSync(PHOTO_PATH) }] })
  await renderAppOnServer('/catalog/knife-set.3-pieces', { account: couple, services: { files } })

  await pressButton('Customize')
  await pressButton('Use a photo')
  await screen.findByRole('button', { name: 'Change the photo' })
  await fillField('Price', '89,90')
  await pressButton('Add to the list')

  await screen.findByText('Gift added to the list')
  expect(await fetchItems(couple)).toMatchObject([
    { catalog_id: 'knife-set.3-pieces', unit_price_cents: 8990, photo_url: expect.stringContaining('/media/') },
  ])
})
