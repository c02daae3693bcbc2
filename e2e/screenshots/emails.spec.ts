import type { Page } from '@playwright/test'

import { anonymousApi, createPublishedSite, createUniqueName } from '../../apps/mobile/dev/testServer/api'
import { createHoneymoonItem, giveGift, saveBankAccount } from '../../apps/mobile/dev/testServer/payments'
import { signInAsSpecialist } from '../../apps/mobile/dev/testServer/staff'
import { captureScreen, test } from './fixtures'
import { Mailbox } from './Mailbox'
import { LANGUAGE } from './settings'

const NOTICE_HEIGHT = 620

function createMailbox(): Mailbox {
  return new Mailbox(`${createUniqueName('pessoa')}@example.com`)
}

async function createCoupleWithMailbox() {
  const couple = await createPublishedSite({ locale: LANGUAGE })
  await couple.api.patch('/me', { locale: LANGUAGE })
  const mailbox = new Mailbox(couple.email)
  // The first e-mail is the sign-in code.
  await mailbox.waitForNextEmail()
  return { couple, mailbox, sitePath: `/sites/${couple.site.id}` }
}

async function captureNextEmail(page: Page, mailbox: Mailbox, name: string, height = NOTICE_HEIGHT): Promise<void> {
  await page.setContent(await mailbox.waitForNextEmail())
  await captureScreen(page, `emails/${name}`, height)
}

test('e-mails to guests', async ({ page }) => {
  const { couple, sitePath } = await createCoupleWithMailbox()
  const mailbox = createMailbox()
  await couple.api.post(`${sitePath}/guests`, { name: 'Conceição Araújo', email: mailbox.address, seats: 3 })
  const notes = { save_the_date: '', invitation: 'Venha com sapato de dançar!', reminder: '' }

  for (const [kind, note] of Object.entries(notes)) {
    await couple.api.post(`${sitePath}/mailings`, { kind, note })
    await captureNextEmail(page, mailbox, kind.replaceAll('_', '-'), 1320)
  }

  await page.getByRole('link').last().click()
  await captureScreen(page, 'emails/unsubscribe')
  await page.getByRole('button').click()
  await captureScreen(page, 'emails/unsubscribed')
})

test('account e-mails', async ({ page }) => {
  const { couple, mailbox, sitePath } = await createCoupleWithMailbox()
  const partnerMailbox = createMailbox()

  await anonymousApi.post('/auth/code/request', { email: partnerMailbox.address, locale: LANGUAGE })
  await captureNextEmail(page, partnerMailbox, 'sign-in-code')

  await couple.api.post(`${sitePath}/co-owner-invitation`, { email: partnerMailbox.address })
  await captureNextEmail(page, partnerMailbox, 'co-owner-invitation')

  const { data: ticket } = await couple.api.post('/tickets', { subject: 'Domínio', body: 'Como uso o meu?' })
  await (await signInAsSpecialist()).api.post(`/staff/tickets/${ticket.id}/messages`, { body: 'Abra Meu site.' })
  await captureNextEmail(page, mailbox, 'ticket-reply')

  await couple.api.post('/me/data-export')
  await captureNextEmail(page, mailbox, 'data-export')

  await couple.api.put('/me/deletion')
  await captureNextEmail(page, mailbox, 'account-deletion')
})

test('gift e-mails', async ({ page }) => {
  const { couple, mailbox, sitePath } = await createCoupleWithMailbox()
  const giverMailbox = createMailbox()

  const giver = { giver_email: giverMailbox.address, note: 'Aproveitem cada dia!' }
  const payment = await giveGift(couple, (await createHoneymoonItem(couple)).id, giver)
  await captureNextEmail(page, mailbox, 'gift-received')
  await captureNextEmail(page, giverMailbox, 'gift-receipt')

  await saveBankAccount(couple)
  await captureNextEmail(page, mailbox, 'bank-code')
  await captureNextEmail(page, mailbox, 'bank-changed')

  await couple.api.post(`${sitePath}/received-gifts/${payment.id}/refund`)
  await captureNextEmail(page, mailbox, 'refund-requested')
})
