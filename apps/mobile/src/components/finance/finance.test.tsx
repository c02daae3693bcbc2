import { screen } from '@testing-library/react-native'

import { buildFinancePayout } from '../../../dev/inMemoryApi/moneyRecords'
import { buildUser, createInMemoryApi } from '../../../dev/inMemoryApi/records'
import { pressButton, renderApp } from '../../../dev/testing/renderApp'

function createStaffApi(hasFinancePermission = true) {
  const user = buildUser({ role: 'staff', has_finance_permission: hasFinancePermission })
  const api = createInMemoryApi({ user, site: null })
  api.setRows('/finance/transfers', [])
  api.setRows('/finance/payouts', [buildFinancePayout()])
  return api
}

test('staff mark a payout as failed, with its reason', async () => {
  const api = createStaffApi()
  await renderApp('/staff/finance', { api })

  await pressButton('Payouts')
  await pressButton('Mark as failed')
  await pressButton("Holder doesn't match", 'radio')
  await pressButton('Credit it back')

  const [request] = api.listRequests('post', '/finance/payouts/{payout_id}/failed')
  expect(request.body).toEqual({ failure_reason: 'holder_mismatch' })
})

test('staff without the finance permission see no queue', async () => {
  await renderApp('/staff/finance', { api: createStaffApi(false) })

  expect(await screen.findByText('For the finance team')).toBeVisible()
})
