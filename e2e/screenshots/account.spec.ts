import { createAccount, createPublishedSite, signInWithPassword } from '../../apps/mobile/dev/testServer/api'
import { test } from './fixtures'

test('account', async ({ preview }) => {
  await preview.open('/account', await signInWithPassword())
  await preview.waitForText('account.preferences')
  await preview.capture('account/tab', 1150)

  await preview.pressButton('account.language.title')
  await preview.capture('account/language')
  await preview.pressButton('common.close')

  await preview.pressButton('account.legal.privacy')
  await preview.waitForText('account.legal.revisedOn')
  await preview.capture('account/privacy-policy')
  await preview.pressButton('common.back')

  await preview.pressButton('account.legal.terms')
  await preview.waitForText('account.legal.revisedOn')
  await preview.capture('account/terms')
  await preview.pressButton('common.back')

  await preview.pressButton('account.password.change')
  await preview.pressButton('common.save')
  await preview.capture('account/password')

  await preview.pressButton('account.password.forgot')
  await preview.capture('account/password-reset')
})

test('an account without a site', async ({ preview }) => {
  await preview.open('/profile', await createAccount())
  await preview.waitForText('account.preferences')
  await preview.capture('account/no-site')
  await preview.pressButton('account.name.add')
  await preview.capture('account/name')
})

test('export and deletion', async ({ preview }) => {
  await preview.open('/account', await createPublishedSite())
  await preview.pressButton('account.export.title')
  await preview.waitForText('account.export.intro.title')
  await preview.capture('account/export')

  await preview.pressButton('account.export.request')
  await preview.waitForText('account.export.ready.title')
  await preview.capture('account/export-ready')
  await preview.pressButton('common.back')

  await preview.pressButton('account.deletion.title')
  await preview.capture('account/deletion')

  await preview.pressButton('account.deletion.submit')
  await preview.waitForText('account.deletion.pending.title')
  await preview.capture('account/deletion-pending')
})

test('an export that is being built', async ({ preview }) => {
  const timestamp = new Date().toISOString()
  const dataExport = { id: '1', download_url: null, size_bytes: null, created_at: timestamp, expires_at: timestamp }
  preview.api.setRecord('/me/data-export', { export: dataExport })
  await preview.open('/profile/export', await createPublishedSite())
  await preview.waitForText('account.export.pending.title')
  await preview.capture('account/export-pending')
})

test('inviting a co-owner', async ({ preview }) => {
  await preview.open('/co-owner', await createPublishedSite())
  await preview.waitForText('account.coOwner.empty.title')
  await preview.capture('account/co-owner-empty')

  await preview.pressButton('account.coOwner.invite')
  await preview.fillField('account.coOwner.form.email', 'leonardo.lima@example.com')
  await preview.capture('account/co-owner-form')

  await preview.pressButton('account.coOwner.form.submit')
  await preview.waitForText('account.coOwner.howToAccept')
  await preview.capture('account/co-owner-invited')
})

test('joining as a co-owner', async ({ preview, page }) => {
  const couple = await createPublishedSite()
  const invitee = await createAccount()
  await couple.api.patch('/me', { name: 'Ana Souza' })
  await invitee.api.patch('/me', { name: 'Leo Lima' })
  await couple.api.post(`/sites/${couple.site.id}/co-owner-invitation`, { email: invitee.email })
  await preview.open('/', invitee)
  await preview.waitForText('account.invitation.accept')
  await preview.capture('account/invitation')

  await preview.pressButton('account.invitation.accept')
  await page.getByRole('tab').last().click()
  await couple.api.put('/me/deletion')
  await preview.waitForText('account.takeover.title')
  await preview.capture('account/takeover')

  await preview.pressButton('account.coOwner.title')
  await preview.waitForText('account.coOwner.sharedAccess')
  await preview.capture('account/co-owner')
})
