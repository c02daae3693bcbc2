import { act, screen, waitFor } from '@testing-library/react-native'

import { fillField, pressButton, renderAppOnServer } from '../dev/testing/renderApp'
import { anonymousApi, createAccount, createPublishedSite, FIXED_CODE } from '../dev/testServer/api'
import { signInAsSpecialist } from '../dev/testServer/staff'

async function openAssistedEvents() {
  const couple = await createPublishedSite()
  const { data } = await couple.api.post(`/sites/${couple.site.id}/assisted-setup`, { brief: 'Algo clássico.' })
  await renderAppOnServer(`/staff/jobs/${data.job.id}`, { account: await signInAsSpecialist() })
  await pressButton('Start the job')
  await pressButton('Events')
  await screen.findByText(/Capela dos Manguinhos/)
  return couple
}

async function createCoOwner(couple) {
  const coOwner = await createAccount()
  await couple.api.post(`/sites/${couple.site.id}/co-owner-invitation`, { email: coOwner.email })
  const { data } = await coOwner.api.get('/me/co-owner-invitations')
  await coOwner.api.post(`/me/co-owner-invitations/${data.results[0].id}/accept`)
  return coOwner
}

test("a specialist's reply appears in the open thread without a refresh", async () => {
  const specialist = await signInAsSpecialist()
  const account = await createAccount()
  await renderAppOnServer('/support/new', { account })
  await fillField('Subject', 'Domínio')
  await fillField('Message', 'Como uso o meu?')
  await pressButton('Send')
  await screen.findByText('Waiting')
  const [ticket] = (await account.api.get('/tickets')).data.results

  await act(() => specialist.api.post(`/staff/tickets/${ticket.id}/messages`, { body: 'Vou te mostrar.' }))

  expect(await screen.findByText('Vou te mostrar.')).toBeVisible()
})

test("a specialist edits the couple's events under a banner", async () => {
  await openAssistedEvents()

  expect(screen.getByText("Editing Ana & Leo's site")).toBeVisible()
})

test("revoking the grant closes the specialist's open editor", async () => {
  const couple = await openAssistedEvents()

  await act(() => couple.api.delete(`/sites/${couple.site.id}/assisted-setup`))

  await waitFor(() => expect(screen.queryByText(/Capela dos Manguinhos/)).toBeNull())
})

test('an invited user accepts instead of creating a site', async () => {
  const couple = await createPublishedSite()
  const invitee = await createAccount()
  await couple.api.post(`/sites/${couple.site.id}/co-owner-invitation`, { email: invitee.email })
  await renderAppOnServer('/', { account: invitee })

  await pressButton('Accept invitation')

  expect(await screen.findByRole('tab', { name: 'My site', selected: true })).toBeVisible()
})

test("a co-owner sees the other owner's new event without a refresh", async () => {
  const couple = await createPublishedSite()
  await renderAppOnServer('/events', { account: await createCoOwner(couple) })
  await screen.findByText(/Capela dos Manguinhos/)

  const event = {
    name: 'Festa',
    starts_at: `${couple.site.wedding_date}T20:00`,
    venue: 'Casa Rosada',
    address: 'Recife',
  }
  await act(() => couple.api.post(`/sites/${couple.site.id}/events`, event))

  expect(await screen.findByText(/Casa Rosada/)).toBeVisible()
})

test('a co-owner takes over a site whose owner is leaving', async () => {
  const couple = await createPublishedSite()
  const coOwner = await createCoOwner(couple)
  await couple.api.put('/me/deletion')
  await renderAppOnServer('/account', { account: coOwner })

  await pressButton('Take over the site')

  await screen.findByText(/The site is yours now/)
  expect((await coOwner.api.get(`/sites/${couple.site.id}`)).data.purge_at).toBeNull()
})

test('a forgotten password is reset with an e-mail code', async () => {
  const account = await createAccount()
  await account.api.put('/me/password', { new_password: 'senha-esquecida' })
  const { data: tokens } = await anonymousApi.post('/auth/password', {
    email: account.email,
    password: 'senha-esquecida',
  })
  await renderAppOnServer('/profile/password', { account: { ...account, tokens } })

  await pressButton('I forgot my password')
  await pressButton('Send code')
  await fillField('Code', FIXED_CODE)
  await fillField('New password', 'senha-nova-2027')
  await pressButton('Save')

  await screen.findByText('Password saved')
  const response = await anonymousApi.post('/auth/password', { email: account.email, password: 'senha-nova-2027' })
  expect(response.status).toBe(200)
})
