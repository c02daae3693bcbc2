import { expect, test } from '@playwright/test'

import { getDateInDays } from '../../apps/mobile/dev/testServer/api'
import { createInvitation, fetchInvitedGuest } from '../../apps/mobile/dev/testServer/rsvp'
import { chooseSeatAnswers, searchByCode, searchByName } from '../support/guestSite'

test('check 4: a guest with 3 seats answers yes for 2 with the invite code', async ({ page }) => {
  const invitation = await createInvitation()
  await page.goto(invitation.site.url)

  await searchByCode(page, invitation.guest.invite_code)
  await chooseSeatAnswers(page, [true, true, false])
  await page.getByRole('button', { name: 'Enviar resposta' }).click()

  await expect(page.getByRole('heading', { name: 'Presença confirmada!' })).toBeVisible()
  expect(await fetchInvitedGuest(invitation)).toMatchObject({ rsvp: 'yes', seats_confirmed: 2, rsvp_source: 'site' })
})

test('check 5: on the wedding day the site shows "RSVP closed"', async ({ page }) => {
  const { site } = await createInvitation({ wedding_date: getDateInDays(0), locale: 'en' })

  await page.goto(site.url)

  await expect(page.getByText('RSVP closed')).toBeVisible()
  await expect(page.getByRole('button', { name: 'Find my invitation' })).toHaveCount(0)
})

test('a personal link takes two taps to answer', async ({ page }) => {
  const invitation = await createInvitation()
  await page.goto(invitation.guest.personal_url)

  await page.getByRole('link', { name: 'Confirmar presença' }).click()
  await page.getByRole('button', { name: 'Sim, vamos todos' }).click()

  await expect(page.getByText('3 lugares estão confirmados')).toBeVisible()
})

test('a guest changes the answer later', async ({ page }) => {
  const invitation = await createInvitation()
  await page.goto(invitation.guest.personal_url)
  await page.getByRole('button', { name: 'Sim, vamos todos' }).click()
  await page.getByRole('link', { name: 'Voltar ao site', exact: true }).click()

  await page.getByRole('link', { name: 'Alterar resposta' }).click()
  await chooseSeatAnswers(page, [false, false, false])
  await page.getByRole('button', { name: 'Enviar resposta' }).click()

  await expect(page.getByRole('heading', { name: 'Vamos sentir sua falta' })).toBeVisible()
  expect((await fetchInvitedGuest(invitation)).rsvp).toBe('no')
})

test('sending while offline explains why and keeps what was typed', async ({ page, context }) => {
  await page.goto(`${(await createInvitation()).site.url}/rsvp`)
  await context.setOffline(true)

  await searchByName(page, 'Davi Rocha')

  await expect(page.getByRole('alert')).toContainText('sem internet')
  await expect(page.getByLabel('Nome e sobrenome')).toHaveValue('Davi Rocha')
})

test.describe('without JavaScript, 320 pixels wide', () => {
  test.use({ javaScriptEnabled: false, viewport: { width: 320, height: 568 }, reducedMotion: 'reduce' })

  test('a guest answers by name with a dietary note', async ({ page }) => {
    const invitation = await createInvitation()
    await page.goto(invitation.site.url)

    await searchByName(page, 'davi rocha')
    await chooseSeatAnswers(page, [true, true, false])
    await page.getByLabel('Restrição alimentar').nth(1).fill('Sem glúten')
    await page.getByRole('button', { name: 'Enviar resposta' }).click()

    await expect(page.getByRole('link', { name: 'Salvar na agenda' })).toBeVisible()
    expect((await fetchInvitedGuest(invitation)).seat_answers[1]?.dietary).toBe('Sem glúten')
  })
})
