import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Share } from 'react-native'

import { buildBalance, buildFinancePayout, buildReceivedGift } from '../../../dev/inMemoryApi/moneyRecords'
import { buildSite, buildUser, createInMemoryApi } from '../../../dev/inMemoryApi/records'
import { pressButton, renderApp } from '../../../dev/testing/renderApp'

const GIFT_PATH = '/sites/{site_id}/received-gifts/{payment_id}'

function createCoupleApi({ balance = buildBalance(), site = buildSite() } = {}) {
  const api = createInMemoryApi({ site })
  api.setRecord('/sites/{site_id}/balance', balance)
  api.setRows('/sites/{site_id}/received-gifts', [buildReceivedGift()])
  api.setRows('/sites/{site_id}/payouts', [])
  api.setRecord('/sites/{site_id}/bank-account', { bank: 'Nubank', account: '••••5432', holder: 'Ana Souza' })
  return api
}

function createStaffApi(hasFinancePermission = true) {
  const user = buildUser({ role: 'staff', has_finance_permission: hasFinancePermission })
  const api = createInMemoryApi({ user, site: null })
  api.setRows('/finance/transfers', [])
  api.setRows('/finance/payouts', [buildFinancePayout()])
  return api
}

test('the saved cache holds the balance and no bank details', async () => {
  const { services } = await renderApp('/payouts', { api: createCoupleApi() })
  await screen.findByText('Nubank ••••5432')

  const readCache = () => services.userStorage.getItem('REACT_QUERY_OFFLINE_CACHE')
  await waitFor(() => expect(readCache()).toContain('Davi Rocha'))

  expect(readCache()).not.toContain('Nubank')
})

test('a declined confirmation requests no payout', async () => {
  const api = createCoupleApi()
  await renderApp('/payouts', { api, services: { confirmAction: async () => false } })

  await pressButton('Withdraw R$577.86')

  expect(api.listRequests('post', '/sites/{site_id}/payouts')).toEqual([])
})

test('a negative balance is explained and blocks the payout', async () => {
  const balance = buildBalance({ balance_cents: -4815, payout_blocker: 'balance_negative' })

  await renderApp('/payouts', { api: createCoupleApi({ balance }) })

  expect(await screen.findByText(/left the balance negative/)).toBeVisible()
  expect(screen.getByRole('button', { name: 'Withdraw' })).toBeDisabled()
})

test('a Mexican couple is asked for an RFC and a CLABE, and no branch', async () => {
  const site = buildSite({ country_code: 'MX', currency_code: 'MXN' })

  await renderApp('/payouts/bank-account', { api: createCoupleApi({ site }) })

  expect(await screen.findByLabelText('CLABE')).toBeVisible()
  expect(screen.getByLabelText('RFC')).toBeVisible()
  expect(screen.queryByLabelText('Branch')).toBeNull()
})

test("the thank-you is written in the site's language", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
  await renderApp('/received-gifts/payment-1', { api: createCoupleApi() })

  await pressButton(/Send a thank-you/)

  expect(share.mock.lastCall[0].message).toMatch(/^Davi Rocha, amamos o presente: “Noites em Noronha”/)
})

test('a thanked mark that fails to save is taken back', async () => {
  const api = createCoupleApi()
  api.fail('patch', GIFT_PATH, 500, 'unknown')
  await renderApp('/received-gifts/payment-1', { api })
  const thankedSwitch = await screen.findByRole('switch', { name: 'Thanked' })

  await act(async () => fireEvent(thankedSwitch, 'valueChange', true))

  await screen.findByText(/Something went wrong/)
  await waitFor(() => expect(screen.getByRole('switch', { name: 'Thanked' })).not.toBeChecked())
})

test('a refund that exceeds the balance warns of a negative one', async () => {
  const api = createCoupleApi({ balance: buildBalance({ balance_cents: 0 }) })
  const confirmAction = jest.fn(async () => false)
  await renderApp('/received-gifts/payment-1', { api, services: { confirmAction } })

  await pressButton('Refund this gift')

  expect(confirmAction.mock.lastCall[0].message).toContain('stays negative')
})

test('staff mark a payout as failed, with its reason', async () => {
  const api = createStaffApi()
  await renderApp('/staff/finance', { api })

  await pressButton('Payouts')
  await pressButton('It failed')
  await pressButton("Holder doesn't match", 'radio')
  await pressButton('Credit it back')

  const [request] = api.listRequests('post', '/finance/payouts/{payout_id}/failed')
  expect(request.body).toEqual({ failure_reason: 'holder_mismatch' })
})

test('staff without the finance permission see no queue', async () => {
  await renderApp('/staff/finance', { api: createStaffApi(false) })

  expect(await screen.findByText('For the finance team')).toBeVisible()
})
