import { createPublishedSite, signInWithPassword } from '../../apps/mobile/dev/testServer/api'
import {
  createHoneymoonItem,
  endPayoutHold,
  giveGift,
  saveBankAccount,
} from '../../apps/mobile/dev/testServer/payments'
import { getText, test } from './fixtures'

test('payouts of the demo wedding', async ({ preview, page }) => {
  await preview.open('/payouts', await signInWithPassword())
  await page.getByText('Bruno e Carla').waitFor()
  await preview.capture('payouts/statement', 1150)

  await preview.pressButton('payouts.timing.title')
  await preview.capture('payouts/timing')
  await preview.pressButton('common.close')

  await preview.pressButton('payouts.history.title')
  await preview.capture('payouts/history', 1100)

  await preview.pressButton('payouts.statement.title')
  await page.getByText('Bruno e Carla').click()
  await preview.capture('payouts/gift', 1100)

  await preview.pressButton('common.back')
  await page.getByText('Otávio Nunes').click()
  await preview.capture('payouts/gift-refunded')

  await preview.pressButton('common.back')
  await preview.goOffline()
  await preview.capture('payouts/offline')
})

test('received gifts', async ({ preview, page }) => {
  await preview.open('/gifts?section=received', await signInWithPassword())
  await page.getByText('Bruno e Carla').waitFor()
  await preview.capture('payouts/received', 1150)
})

test('no received gifts', async ({ preview }) => {
  await preview.open('/gifts?section=received', await createPublishedSite())
  await preview.waitForText('payouts.received.empty.title')
  await preview.capture('payouts/received-empty')
})

test('payouts from empty to on hold', async ({ preview, page }) => {
  await preview.open('/payouts', await createPublishedSite())
  await preview.waitForText('payouts.statement.empty.title')
  await preview.capture('payouts/empty', 1050)

  await preview.pressButton('payouts.bank.add')
  await preview.fillField('payouts.bank.holder', 'Ana Souza')
  await preview.fillField('payouts.bank.taxIds.cpf_cnpj', '52998224726')
  await page.getByRole('button', { name: 'Nubank' }).click()
  await preview.fillField('payouts.bank.branch', '0001')
  await preview.fillField('payouts.bank.accounts.branch_account', '98765432')
  await preview.pressButton('common.continue')
  await preview.waitForText('payouts.errors.tax_id_invalid')
  await preview.capture('payouts/bank-invalid', 1080)

  await preview.fillField('payouts.bank.taxIds.cpf_cnpj', '52998224725')
  await preview.pressButton('common.continue')
  await preview.waitForText('auth.code.title')
  await preview.capture('payouts/bank-code')

  await preview.fillField('auth.code.label', '000000')
  await preview.waitForText('payouts.blockers.payouts_on_hold')
  await preview.capture('payouts/on-hold')
})

test('payouts with a negative balance', async ({ preview }) => {
  const couple = await createPublishedSite()
  const payment = await giveGift(couple, (await createHoneymoonItem(couple)).id)
  await saveBankAccount(couple)
  await endPayoutHold(couple)
  await couple.api.post(`/sites/${couple.site.id}/payouts`)
  await couple.api.post(`/sites/${couple.site.id}/received-gifts/${payment.id}/refund`)

  await preview.open('/payouts', couple)
  await preview.waitForText('payouts.blockers.balance_negative')
  await preview.capture('payouts/negative')
})

test('payouts bank form in Mexico', async ({ preview }) => {
  const couple = await createPublishedSite({ country_code: 'MX', time_zone: 'America/Mexico_City' })
  await preview.open('/payouts/bank-account', couple)
  await preview.waitForText('payouts.bank.holder')
  await preview.capture('payouts/bank-mexico')
})

test('payouts while loading', async ({ preview, page }) => {
  preview.api.stall('get', '/sites/{site_id}/balance')
  await preview.open('/payouts', await signInWithPassword())
  await page.getByRole('heading', { name: getText('payouts.title') }).waitFor()
  await preview.capture('payouts/loading')
})

test('payouts error', async ({ preview }) => {
  preview.api.fail('get', '/sites/{site_id}/balance', 500, 'unknown')
  await preview.open('/payouts', await signInWithPassword())
  await preview.waitForText('common.loadFailed')
  await preview.capture('payouts/error')
})
