import { act, fireEvent, screen } from '@testing-library/react-native'

import { buildSite, buildSummary, createInMemoryApi } from '../../../dev/inMemoryApi/records'
import { fillField, pickDateTime, pressButton, renderApp } from '../../../dev/testing/renderApp'

const SUMMARY_PATH = '/sites/{site_id}/summary'

function createApi({ site = buildSite(), summary = buildSummary() } = {}) {
  const api = createInMemoryApi({ site })
  api.setRecord(SUMMARY_PATH, summary)
  return api
}

test('a draft without an event says what blocks publishing', async () => {
  const site = buildSite({ status: 'draft', publish_blockers: ['event_required'] })

  await renderApp('/site', { api: createApi({ site }) })

  expect(await screen.findByRole('button', { name: 'Add your first event' })).toBeVisible()
})

test('declining to go offline leaves the site published', async () => {
  const api = createApi()
  await renderApp('/site', { api, services: { confirmAction: async () => false } })

  const publishSwitch = await screen.findByRole('switch', { name: 'Published' })
  await act(async () => fireEvent(publishSwitch, 'valueChange', false))

  expect(api.listRequests('post', '/sites/{site_id}/unpublish')).toEqual([])
})

test('a live update shows a new gift total', async () => {
  const api = createApi()
  const app = await renderApp('/site', { api })
  await screen.findByText('R$0')

  api.setRecord(SUMMARY_PATH, buildSummary({ gift_total_cents: 60_050 }))
  await app.emitLiveUpdate('gifts')

  expect(await screen.findByText('R$600.50')).toBeVisible()
})

test('a later step of the checklist can be opened first', async () => {
  await renderApp('/site', { api: createApi() })

  await pressButton('Choose your gifts')

  expect(await screen.findByRole('tab', { name: 'Gifts', selected: true })).toBeVisible()
})

test('a new wedding date warns that events keep theirs', async () => {
  await renderApp('/site-details', { api: createApi() })

  await pickDateTime('Wedding date', '2090-10-07')

  expect(screen.getByText(/Your events keep their dates/)).toBeVisible()
})

describe('Create Site', () => {
  test('the preview shows the names as they are typed', async () => {
    await renderApp('/create-site', { api: createApi({ site: null }) })

    await fillField('Your name', 'Luiza')

    expect(screen.getByText('Luiza & Your love', { includeHiddenElements: true })).toBeOnTheScreen()
  })

  test("the device's region is saved without opening its fields", async () => {
    const api = createApi({ site: null })
    await renderApp('/create-site', { api })
    await fillField('Your name', 'Luiza')
    await fillField("Your partner's name", 'Caio')
    await pickDateTime('Wedding date', '2090-09-16')
    await fillField('City', 'Recife')

    await pressButton('Create our site')

    expect(api.listRequests('post', '/sites')[0].body).toMatchObject({
      country_code: 'BR',
      time_zone: 'America/Recife',
      locale: 'pt-BR',
    })
  })
})
