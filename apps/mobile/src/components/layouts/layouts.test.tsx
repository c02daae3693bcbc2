import { screen } from '@testing-library/react-native'

import { buildCard, buildDesign, buildPresentation } from '../../../dev/inMemoryApi/layoutRecords'
import { buildSite, createInMemoryApi } from '../../../dev/inMemoryApi/records'
import { fillField, pressButton, renderApp } from '../../../dev/testing/renderApp'

const LAYOUT_PATH = '/sites/{site_id}/layout'
const CARD_PATH = '/sites/{site_id}/cards/{kind}'

function createApi(site = buildSite()) {
  const api = createInMemoryApi({ site })
  api.setRows('/designs', [buildDesign('oliveira', { premium: false }), buildDesign('jardim')])
  api.setRecord('/sites/{site_id}/layouts/{layout_id}/preview', {
    presentation: buildPresentation(),
    cover: null,
    save_the_date_url: '/save_the_date.jpg',
    invitation_url: '/invitation.jpg',
  })
  api.setRecord('/sites/{site_id}/cards', {
    save_the_date: buildCard('save_the_date'),
    invitation: buildCard('invitation'),
  })
  api.respond('patch', CARD_PATH, () => buildCard('invitation'))
  api.respond('put', LAYOUT_PATH, () => site)
  return api
}

const listBodies = (api, method, path) => api.listRequests(method, path).map(({ body }) => body)

describe('Layout Picker', () => {
  test('a free layout applies in the chosen palette', async () => {
    const api = createApi()
    await renderApp('/layouts', { api })

    await pressButton('oliveira, sage, Free')
    await pressButton('sky', 'radio')
    await pressButton('Use this layout')

    expect(await screen.findByText('Layout applied')).toBeOnTheScreen()
    expect(listBodies(api, 'put', LAYOUT_PATH)).toEqual([{ layout_id: 'oliveira-sky' }])
  })

  test('filters that match nothing can be cleared', async () => {
    await renderApp('/layouts', { api: createApi() })

    await pressButton('Rustic')
    await pressButton('Show all')

    expect(await screen.findByRole('button', { name: 'jardim, sage, Premium' })).toBeVisible()
  })

  test('a lapse is explained', async () => {
    await renderApp('/layouts', { api: createApi(buildSite({ layout_id: 'jardim-sky' })) })

    expect(await screen.findByText('Premium has ended')).toBeVisible()
  })
})

describe('cards', () => {
  test('saving the wording sends only the edited field', async () => {
    const api = createApi()
    await renderApp('/cards/invitation', { api })

    await fillField('Message', 'Venha festejar')
    await pressButton('Save')

    expect(listBodies(api, 'patch', CARD_PATH)).toEqual([{ message: 'Venha festejar' }])
  })

  test('a headline past the limit is not sent', async () => {
    await renderApp('/cards/invitation', { api: createApi() })

    await fillField('Headline', 'a'.repeat(41))
    await pressButton('Save')

    expect(await screen.findByText('This is too long.')).toBeVisible()
  })
})
