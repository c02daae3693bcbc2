/** `npm run test:journeys` runs these on a database without demo data. The couple acts only through the app's screens. */
import { screen, userEvent, waitFor } from '@testing-library/react-native'
import { t } from 'i18next'
import { Share } from 'react-native'

import { runManagementCommand } from '../../../scripts/server'
import { fillField, pickDateTime, pressButton, renderAppOnServer } from '../dev/testing/renderApp'
import { createTestFiles } from '../dev/testing/testFiles'
import { anonymousApi, createAccount, createUniqueName, FIXED_CODE, getDateInDays } from '../dev/testServer/api'
import { endPayoutHold, giveGift } from '../dev/testServer/payments'

const FIRST_NAMES = 'Ângela Bruno Conceição Davi Iara João Lúcia Nara Otto Rita Téo Zeca Bia Caio Olga Rui'.split(' ')
const SURNAMES =
  'Araújo Barros Couto Dias Lins Melo Moura Prado Rocha Sá Teles Braga Queiroz Nóbrega Pessoa Amorim Leão Maia Cruz Reis'.split(
    ' ',
  )

function buildGuestSpreadsheet() {
  const names = FIRST_NAMES.flatMap((firstName) => SURNAMES.map((surname) => `${firstName} ${surname}`))
  const rows = names.map((name, index) => `${name};(81) 99876-${1000 + index};3`)
  return Buffer.from(['Nome;Celular;Nº de lugares', ...rows].join('\r\n'), 'latin1')
}

async function signUp(languageName, services = {}) {
  const email = `${createUniqueName('couple')}@example.com`
  await renderAppOnServer('/', { services })
  await pressButton(languageName, 'radio')
  await pressButton(t('auth.welcome.signIn'))
  await fillField(t('auth.email.label'), email)
  await pressButton(t('auth.email.submit'))
  await fillField(t('auth.code.label'), FIXED_CODE)
  await screen.findByRole('button', { name: t('site.create.submit') })
  return createAccount(email)
}

async function publishNewSite(account, { partnerA, partnerB, city, countryCode }) {
  await fillField(t('site.form.partnerA'), partnerA)
  await fillField(t('site.form.partnerB'), partnerB)
  await pickDateTime(t('site.form.date'), getDateInDays(200))
  await fillField(t('site.form.city'), city)
  await fillField(t('site.form.slug'), createUniqueName('boda'))
  await pressButton(t('site.form.region'))
  await pressButton(t('site.form.country'))
  await pressButton(t(`site.countries.${countryCode}`), 'radio')
  await pressButton(t('site.create.submit'))
  await pressButton(t('layouts.decideLater'))

  await pressButton(t('site.checklist.event.action'))
  await pressButton(t('events.suggestions.ceremony'))
  await fillField(t('events.form.venue'), 'Casa Rosada')
  await fillField(t('events.form.address'), `Centro, ${city}`)
  await pressButton(t('common.save'))
  await pressButton(t('site.checklist.publish.action'))
  await screen.findByText(t('site.published'))
  return { ...account, site: (await account.api.get('/sites')).data.results[0] }
}

function openTab(name) {
  return pressButton(new RegExp(`^${t(`common.tabs.${name}`)}`), 'tab')
}

async function addHoneymoonShares(couple, title, price) {
  await openTab('gifts')
  await userEvent.press((await screen.findAllByRole('button', { name: t('gifts.create') }))[0])
  await fillField(t('gifts.editor.name'), title)
  await fillField(t('gifts.editor.price'), price)
  await fillField(t('gifts.editor.shares'), '10')
  await pressButton(t('gifts.add'))
  await screen.findByText(t('gifts.added'))
  return (await couple.api.get(`/sites/${couple.site.id}/gift-items`)).data.results[0]
}

async function withdrawBalance(couple, bankFields, amountPattern) {
  await pressButton(t('payouts.bank.add'))
  for (const [key, value] of Object.entries(bankFields)) await fillField(t(`payouts.bank.${key}`), value)
  await pressButton(t('common.continue'))
  await fillField(t('auth.code.label'), FIXED_CODE)
  await screen.findByText(t('payouts.bank.saved'))
  await endPayoutHold(couple)
  await pressButton(new RegExp(`^${t('payouts.balance.withdraw')} ${amountPattern}$`))
  await screen.findByText(t('payouts.history.statuses.requested'))
}

async function markPayoutSent(couple) {
  const email = `${createUniqueName('finance')}@example.com`
  runManagementCommand(['create_staff', email, 'Rodrigo Teles', '--finance'])
  const [payout] = (await couple.api.get(`/sites/${couple.site.id}/payouts`)).data.results
  await (await createAccount(email)).api.post(`/finance/payouts/${payout.id}/sent`)
}

test('a couple in Recife goes from sign-up, through 320 imported guests, to a payout and a thank-you note', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
  const files = createTestFiles({ documents: [{ name: 'convidados.csv', bytes: buildGuestSpreadsheet() }] })
  const account = await signUp('Português', { files })
  const couple = await publishNewSite(account, { partnerA: 'Ana', partnerB: 'Leo', city: 'Recife', countryCode: 'BR' })

  await pressButton(t('site.checklist.guests.action'))
  await pressButton(t('guests.empty.import'))
  await pressButton(t('guests.import.pickFile'))
  await pressButton('Importar 320 convites')
  await screen.findByRole('button', { name: 'Todos 320' })

  const { data: invitation } = await anonymousApi.post('/guest/lookup', { slug: couple.site.slug, name: 'davi rocha' })
  const seatAnswers = [{ attending: true }, { attending: true }, { attending: false }]
  await anonymousApi.post('/guest/rsvp', { slug: couple.site.slug, token: invitation.token, seat_answers: seatAnswers })
  expect(await screen.findByRole('button', { name: /Davi Rocha/ })).toHaveTextContent(/pelo site.*Sim, 2\/3/)

  const item = await addHoneymoonShares(couple, 'Noites em Noronha', '200')
  await giveGift(couple, item.id, { shares_bought: 3 })
  await openTab('site')
  await pressButton(/^R\$\s600$/)
  const bankFields = {
    holder: 'Ana Souza',
    'taxIds.cpf_cnpj': '52998224725',
    bank: 'Nubank',
    branch: '0001',
    'accounts.branch_account': '98765432',
  }
  await withdrawBalance(couple, bankFields, 'R\\$\\s577,86')
  await markPayoutSent(couple)
  await screen.findByText(t('payouts.history.statuses.sent'))

  await pressButton(t('payouts.statement.title'))
  await pressButton(/Davi Rocha/)
  await pressButton(t('payouts.received.shareThanks'))
  await waitFor(() => expect(share.mock.lastCall[0].message).toMatch(/Davi Rocha.*Noites em Noronha/))
})

test('a couple in Mexico City receives pesos and withdraws them to a CLABE', async () => {
  const account = await signUp('Español')
  const couple = await publishNewSite(account, {
    partnerA: 'Ximena',
    partnerB: 'Santiago',
    city: 'Ciudad de México',
    countryCode: 'MX',
  })

  await pressButton(t('site.checklist.guests.action'))
  await pressButton(t('guests.empty.add'))
  await fillField(t('guests.form.name'), 'Iñaki Ordóñez')
  await fillField(t('guests.form.phone'), '5512345678')
  await pressButton(t('common.save'))
  await screen.findByRole('button', { name: /Iñaki Ordóñez/ })

  const item = await addHoneymoonShares(couple, 'Noches en Bacalar', '1,500')
  await giveGift(couple, item.id, { giver_name: 'Iñaki Ordóñez', shares_bought: 2 })
  await openTab('site')
  await pressButton('$3,000')
  const bankFields = {
    holder: 'Ximena Núñez',
    'taxIds.rfc': 'GODE561231GR8',
    bank: 'BBVA',
    'accounts.clabe': '032180000118359719',
  }
  await withdrawBalance(couple, bankFields, '\\$2,889\\.30')

  const { data: payouts } = await couple.api.get(`/sites/${couple.site.id}/payouts`)
  expect(payouts.results).toMatchObject([{ amount_cents: 288_930, currency_code: 'MXN', status: 'requested' }])
})
