import { expect, type Page, test } from '@playwright/test'

import { createHoneymoonItem, fetchSharesTaken } from '../../apps/mobile/dev/testServer/payments'
import { createInvitation, fetchInvitedGuest } from '../../apps/mobile/dev/testServer/rsvp'
import { chooseSeatAnswers, searchByName } from '../support/guestSite'

const SCREEN_WIDTH = 320
const SLOW_3G = { offline: false, latency: 400, downloadThroughput: 50_000, uploadThroughput: 50_000 }

test.use({ javaScriptEnabled: false, viewport: { width: SCREEN_WIDTH, height: 568 } })

async function expectPage(page: Page, headingName: string): Promise<void> {
  await expect(page.getByRole('heading', { name: headingName })).toBeVisible()
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(SCREEN_WIDTH)
}

test('a guest on a slow, narrow browser without JavaScript answers, gives a gift and leaves a message', async ({
  page,
  context,
}) => {
  const invitation = await createInvitation()
  await createHoneymoonItem(invitation)
  await (await context.newCDPSession(page)).send('Network.emulateNetworkConditions', SLOW_3G)

  await page.goto(invitation.site.url)
  await expectPage(page, 'Quando e onde')
  await searchByName(page, 'davi rocha')
  await chooseSeatAnswers(page, [true, true, false])
  await page.getByRole('button', { name: 'Enviar resposta' }).click()
  await expectPage(page, 'Presença confirmada!')

  await page.getByRole('link', { name: 'Voltar ao site', exact: true }).click()
  await page.getByRole('link', { name: 'Presentear Noites em Noronha' }).click()
  await page.getByLabel('Quantas cotas?').selectOption('2')
  await page.getByLabel('Seu nome').fill('Davi Rocha')
  await page.getByRole('radio', { name: 'Cartão' }).check()
  await page.getByRole('button', { name: 'Ir para o pagamento' }).click()
  await page.getByRole('button', { name: 'Pay' }).click()
  await expectPage(page, 'Que carinho, Davi Rocha!')

  await page.getByRole('link', { name: 'Voltar ao site' }).last().click()
  const messages = page.getByRole('region', { name: 'Recados' })
  await messages.getByLabel('Seu nome').fill('Davi Rocha')
  await messages.getByLabel('Seu recado').fill('Sejam muito felizes!')
  await messages.getByRole('button', { name: 'Enviar recado' }).click()
  await expectPage(page, 'Recado enviado!')

  expect(await fetchInvitedGuest(invitation)).toMatchObject({ rsvp: 'yes', seats_confirmed: 2 })
  expect(await fetchSharesTaken(invitation)).toBe(2)
  expect((await invitation.api.get(`/sites/${invitation.site.id}/messages`)).data.count).toBe(1)
})
