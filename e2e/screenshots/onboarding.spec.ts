import { createAccount, DEMO_SLUG, getDateInDays } from '../../apps/mobile/dev/testServer/api'
import { test } from './fixtures'

test('sign-in', async ({ preview }) => {
  await preview.open('/welcome')
  await preview.waitForText('auth.welcome.tagline')
  await preview.capture('auth/welcome')

  await preview.pressButton('auth.welcome.signIn')
  await preview.fillField('auth.email.label', 'ana@example.com')
  await preview.capture('auth/email')

  preview.api.respond('post', '/auth/code/request', () => undefined)
  preview.api.fail('post', '/auth/code/verify', 400, 'code_invalid', 'code')
  await preview.pressButton('auth.email.submit')
  await preview.fillField('auth.code.label', '123456')
  await preview.waitForText('auth.errors.code_invalid')
  await preview.capture('auth/wrong-code')

  preview.api.fail('post', '/auth/code/verify', 429, 'code_locked')
  await preview.fillField('auth.code.label', '654321')
  await preview.waitForText('auth.errors.code_locked')
  await preview.capture('auth/locked')

  await preview.pressButton('common.back')
  await preview.pressButton('auth.email.usePassword')
  await preview.capture('auth/password')
})

test('create site', async ({ preview }) => {
  await preview.open('/create-site', await createAccount())
  await preview.waitForText('site.create.subtitle')
  await preview.capture('site/create-empty')
  await preview.fillField('site.form.partnerA', 'Luiza')
  await preview.fillField('site.form.partnerB', 'Caio')
  await preview.fillField('site.form.city', 'Recife')
  await preview.pressButton('site.form.date')
  await preview.page.locator('input[type=date]').fill(getDateInDays(250))
  await preview.pressButton('site.form.date')
  await preview.capture('site/create', 1150)

  await preview.fillField('site.form.partnerA', 'Maria da Conceição')
  await preview.fillField('site.form.partnerB', 'João Guilherme')
  await preview.fillField('site.form.slug', DEMO_SLUG)
  await preview.waitForText('site.errors.slug_taken')
  await preview.capture('site/create-slug-taken', 1150)
  await preview.pressButton('site.form.region')

  await preview.pressButton('site.form.country')
  await preview.capture('site/country-sheet')
})
