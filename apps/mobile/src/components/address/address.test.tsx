import { screen } from '@testing-library/react-native'

import { createInMemoryApi } from '../../../dev/inMemoryApi/records'
import { pressButton, renderApp } from '../../../dev/testing/renderApp'

test('checking a domain says which record is missing', async () => {
  const api = createInMemoryApi()
  const records = [
    { type: 'CNAME', name: 'www.anaeleo.example', value: 'example.com' },
    { type: 'TXT', name: '_convidalia.www.anaeleo.example', value: 'token' },
  ]
  api.setRecord('/sites/{site_id}/domain', {
    domain: 'www.anaeleo.example',
    status: 'pending',
    records,
    server_address: '',
  })
  api.respond('post', '/sites/{site_id}/domain/check', () => ({ missing_record_types: ['TXT'] }))
  await renderApp('/address', { api })

  await pressButton('Check now')

  const badges = await screen.findAllByText(/^(Found|Not found yet)$/)
  expect(badges.map((badge) => badge.props.children)).toEqual(['Found', 'Not found yet'])
})
