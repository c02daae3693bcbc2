import { signInAsFinanceStaff, signInAsSpecialist } from '../../apps/mobile/dev/testServer/staff'
import { test } from './fixtures'

test('finance queues', async ({ preview, page }) => {
  await preview.open('/staff/finance', await signInAsFinanceStaff())
  await preview.waitForText('finance.transfers.title')
  await preview.capture('finance/transfers')

  await preview.fillField('finance.transfers.search', 'Lúcia')
  await page.getByText('Lúcia Ferraz').waitFor()
  await page.getByText('Lúcia Ferraz').click()
  await preview.fillField('finance.transfers.amountLabel', '36')
  await preview.capture('finance/transfer-mismatch', 950)
})

test('finance payouts and refunds', async ({ preview }) => {
  await preview.open('/staff/finance', await signInAsFinanceStaff())
  await preview.pressButton('finance.refunds.title')
  await preview.waitForText('finance.refunds.complete')
  await preview.capture('finance/refunds', 1000)

  await preview.pressButton('finance.payouts.title')
  await preview.waitForText('finance.payouts.markSent')
  await preview.capture('finance/payouts')

  await preview.pressButton('finance.payouts.markFailed')
  await preview.capture('finance/payout-failure')
})

test('finance with empty queues', async ({ preview }) => {
  preview.api.setRows('/finance/transfers', [])
  await preview.open('/staff/finance', await signInAsFinanceStaff())
  await preview.waitForText('finance.transfers.empty.title')
  await preview.capture('finance/empty')
})

test('finance without the permission', async ({ preview }) => {
  await preview.open('/staff/finance', await signInAsSpecialist())
  await preview.waitForText('finance.forbidden.title')
  await preview.capture('finance/forbidden')
})
