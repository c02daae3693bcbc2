import { screen, waitFor } from '@testing-library/react-native'

import { buildBalance, createMoneyApi } from '../../../dev/inMemoryApi/moneyRecords'
import { buildSite } from '../../../dev/inMemoryApi/records'
import { pressButton, renderApp } from '../../../dev/testing/renderApp'

test('the saved cache holds the balance and no bank details', async () => {
  const { services } = await renderApp('/payouts', { api: createMoneyApi() })
  await screen.findByText('Nubank ••••5432')

  const readCache = () => services.userStorage.getItem('REACT_QUERY_OFFLINE_CACHE')
  await waitFor(() => expect(readCache()).toContain('Davi Rocha'))

  expect(readCache()).not.toContain('Nubank')
})

test('a declined confirmation requests no payout', async () => {
  const api = createMoneyApi()
  await renderApp('/payouts', { api, services: { confirmAction: async () => false } })

  await pressButton('Withdraw R$577.86')

  expect(api.listRequests('post', '/sites/{site_id}/payouts')).toEqual([])
})

test('a negative balance is explained and blocks the payout', async () => {
  const balance = buildBalance({ balance_cents: -4815, payout_blocker: 'balance_negative' })

  await renderApp('/payouts', { api: createMoneyApi({ balance }) })

  expect(await screen.findByText(/left the balance negative/)).toBeVisible()
  expect(screen.getByRole('button', { name: 'Withdraw' })).toBeDisabled()
})

test('a Mexican couple is asked for an RFC and a CLABE, and no branch', async () => {
  const site = buildSite({ country_code: 'MX', currency_code: 'MXN' })

  await renderApp('/payouts/bank-account', { api: createMoneyApi({ site }) })

  expect(await screen.findByLabelText('CLABE')).toBeVisible()
  expect(screen.getByLabelText('RFC')).toBeVisible()
  expect(screen.queryByLabelText('Branch')).toBeNull()
})

test('the timing sheet states the minimum payout', async () => {
  await renderApp('/payouts', { api: createMoneyApi() })

  await pressButton(/When the money arrives/)

  expect(await screen.findByText('Free, from R$10, before or after the wedding.')).toBeVisible()
})
