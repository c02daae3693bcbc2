import { act, fireEvent, screen } from '@testing-library/react-native'

import { createInMemoryApi } from '../../../dev/inMemoryApi/records'
import { pressButton, renderApp } from '../../../dev/testing/renderApp'

const TIPS_PATH = '/sites/{site_id}/tips'
const buildTip = (title) => ({ id: title, title, body_html: '<p>Texto</p>', order: 0 })

test("rich text is saved without the editor's wrapper", async () => {
  const api = createInMemoryApi()
  api.setRows(TIPS_PATH, [])
  await renderApp('/tips/new?title=Traje', { api })

  const editor = await screen.findByLabelText('Text')
  await act(async () => fireEvent(editor, 'changeHtml', { nativeEvent: { value: '<html><p><b>Fino</b></p></html>' } }))
  await pressButton('Save')

  expect(api.listRequests('post', TIPS_PATH)[0].body).toEqual({ title: 'Traje', body_html: '<p><b>Fino</b></p>' })
})

test('a screen reader can reorder them', async () => {
  const api = createInMemoryApi()
  api.setRows(TIPS_PATH, ['A', 'B', 'C'].map(buildTip))
  api.respond('put', `${TIPS_PATH}/order`, () => undefined)
  await renderApp('/tips', { api })

  const handle = await screen.findByLabelText('Reorder C')
  await act(async () => fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } }))

  expect(api.listRequests('put', `${TIPS_PATH}/order`)[0].body).toEqual({ ids: ['A', 'C', 'B'] })
})
