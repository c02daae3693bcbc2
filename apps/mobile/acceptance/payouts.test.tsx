import { screen, waitFor } from '@testing-library/react-native'

import { fillField, pressButton, renderAppOnServer } from '../dev/testing/renderApp'
import { createPublishedSite, FIXED_CODE } from '../dev/testServer/api'
import {
  createHoneymoonItem,
  endPayoutHold,
  fetchSharesTaken,
  giveGift,
  saveBankAccount,
  startPayment,
} from '../dev/testServer/payments'
import { signInAsFinanceStaff } from '../dev/testServer/staff'

let couple
let item

beforeEach(async () => {
  couple = await createPublishedSite()
  item = await createHoneymoonItem(couple)
})

async function submitBankDetails(taxId) {
  await pressButton('Add a bank account')
  await fillField('Account holder', 'Ana Souza')
  await fillField('CPF or CNPJ', taxId)
  await pressButton('Nubank')
  await fillField('Branch', '0001')
  await fillField('Account with check digit', '98765432')
  await pressButton('Continue')
}

test('a gift reaches an open Payouts screen with no refresh', async () => {
  await renderAppOnServer('/payouts', { account: couple })
  await screen.findByText('Your statement starts with the first gift')

  await giveGift(couple, item.id)

  expect(await screen.findByText('+R$192.62')).toBeVisible()
})

test('a wrong check digit is reported beside its field', async () => {
  await renderAppOnServer('/payouts', { account: couple })

  await submitBankDetails('52998224726')

  expect(await screen.findByText("This number isn't valid. Check each character.")).toBeVisible()
})

test('a bank account is saved with the e-mail code, shown masked and put on hold', async () => {
  await renderAppOnServer('/payouts', { account: couple })

  await submitBankDetails('12ABC34501DE35')
  await fillField('Code', FIXED_CODE)

  expect(await screen.findByText('Nubank ••••5432')).toBeVisible()
  expect(screen.getByText(/payouts are paused until/)).toBeVisible()
})

test('a requested payout shows in the history', async () => {
  await giveGift(couple, item.id)
  await saveBankAccount(couple)
  await endPayoutHold(couple)
  await renderAppOnServer('/payouts', { account: couple })

  await pressButton('Withdraw R$192.62')

  expect(await screen.findByText('Requested')).toBeVisible()
})

test('an owner refunds a gift', async () => {
  const payment = await giveGift(couple, item.id)
  await renderAppOnServer(`/received-gifts/${payment.id}`, { account: couple })

  await pressButton('Refund this gift')

  expect(await screen.findByText('Refund in progress')).toBeVisible()
})

test('finance staff confirm a transfer by its reference', async () => {
  const payment = await startPayment(couple, item.id, { payment_method: 'bank_transfer', shares_bought: 2 })
  await renderAppOnServer('/staff/finance', { account: await signInAsFinanceStaff() })

  await fillField('Reference or name', payment.reference)
  await pressButton(new RegExp(payment.reference))
  await fillField('Amount on the statement', '400')
  await pressButton('Confirm receipt')

  await waitFor(async () => expect(await fetchSharesTaken(couple)).toBe(2))
})
