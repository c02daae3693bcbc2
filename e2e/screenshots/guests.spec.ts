import { buildMailing, GUESTS_PATH } from '../../apps/mobile/dev/inMemoryApi/guestRecords'
import {
  createDraftSite,
  createPublishedSite,
  getDateInDays,
  signInWithPassword,
} from '../../apps/mobile/dev/testServer/api'
import { pickFiles } from './filePicker'
import { getText, test } from './fixtures'
import { LANGUAGE } from './settings'

const CSV_LINES = [
  'Nome;Grupo;Celular;E-mail;Lugares',
  'Conceição Araújo;Família da noiva;(81) 99876-1234;conceicao@example.com;3',
  'Olga Prado;Faculdade;(21) 99876-5432;olga@example.com;2',
  'Família Teles;Vizinhos;9987;;4',
  'Ivo Reis;Trabalho;;ivo@;1',
]
const CSV_FILE = { name: 'lista.csv', mimeType: 'text/csv', buffer: Buffer.from(CSV_LINES.join('\n')) }
const PDF_FILE = { name: 'lista.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7') }

test('guest list', async ({ preview, page }) => {
  await preview.open('/guests', await signInWithPassword())
  await preview.waitForText('guests.sections.yes')
  await preview.capture('guests/list')

  await preview.pressButton('guests.groups.filter')
  await preview.capture('guests/group-filter')
  await page.getByRole('radio', { name: 'Padrinhos' }).click()
  await preview.capture('guests/filtered')

  await preview.pressButton('guests.menu.title')
  await preview.capture('guests/menu')
  await preview.pressButton('guests.menu.select.title')
  await page.getByRole('checkbox').nth(0).click()
  await page.getByRole('checkbox').nth(2).click()
  await preview.capture('guests/selection')

  await preview.pressButton('guests.selection.regroup')
  await preview.capture('guests/regroup')
  await preview.pressButton('common.back')
  await preview.goOffline()
  await page.getByRole('searchbox').fill('xyz')
  await preview.capture('guests/offline-no-results')
})

test('guest search', async ({ preview, page }) => {
  await preview.open('/guests', await signInWithPassword())
  await preview.waitForText('guests.sections.yes')
  await page.getByRole('searchbox').pressSequentially('angela')
  await preview.capture('guests/search')
})

test('guest page', async ({ preview, page }) => {
  await preview.open('/guests', await signInWithPassword())
  await page.getByRole('button', { name: /2\/3/ }).first().click()
  await preview.waitForText('guests.history.title')
  await preview.capture('guests/page', 1350)

  await preview.pressButton('guests.page.qr')
  await preview.capture('guests/qr')
  await preview.pressButton('common.close')
  await preview.pressButton('guests.answer.change')
  await preview.waitForText('guests.answer.subtitle')
  await preview.capture('guests/answer', 1100)
  await preview.pressButton('common.back')
  await preview.pressButton('guests.edit')
  await preview.capture('guests/editor', 1200)
})

test('first guest', async ({ preview, page }) => {
  await preview.open('/guests', await createDraftSite())
  await preview.waitForText('guests.empty.title')
  await preview.capture('guests/empty')

  await preview.pressButton('guests.empty.add')
  await preview.fillField('guests.form.phone', '819987')
  await preview.pressButton('common.save')
  await preview.capture('guests/validation')

  await preview.fillField('guests.form.name', 'Maria Auxiliadora de Albuquerque Cavalcanti e família')
  await preview.fillField('guests.form.phone', '81998761234')
  await preview.pressButton('common.save')
  await page.getByRole('button', { name: /Auxiliadora/ }).click()
  await preview.capture('guests/page-pending')

  await preview.pressButton('guests.page.send.invitation')
  await preview.capture('guests/send-draft')
})

test('guest import', async ({ preview, page }) => {
  await preview.open('/guests/import', await signInWithPassword())
  await preview.waitForText('guests.import.heading')
  await preview.capture('guests/import')

  await pickFiles(page, 'guests.import.pickFile', [PDF_FILE])
  await preview.waitForText('guests.import.failed')
  await preview.capture('guests/import-refused')

  await pickFiles(page, 'guests.import.pickFile', [CSV_FILE])
  await preview.waitForText('guests.import.review')
  await preview.capture('guests/import-columns')
  await page.getByRole('button', { name: 'Grupo' }).first().click()
  await preview.capture('guests/import-column-choice')
  await preview.pressButton('common.close')
  for (const tab of ['guests', 'warnings', 'duplicates']) {
    await page.getByRole('button', { name: new RegExp(`${getText(`guests.import.tabs.${tab}`)} \\d`) }).click()
    await preview.capture(`guests/import-${tab}`)
  }

  await preview.pressButton('guests.import.changeFile')
  await preview.pressButton('guests.import.paste')
  await preview.capture('guests/import-paste')
})

test('guest export', async ({ preview }) => {
  await preview.open('/guests/export', await signInWithPassword())
  await preview.waitForText('guests.export.caterer.title')
  await preview.capture('guests/export')
})

test('sending invitations', async ({ preview, page }) => {
  const couple = await createPublishedSite({ locale: LANGUAGE })
  const text = 'Olga Prado\tolga@example.com\t\nRui Teles\t\t81998761234\nTeresa Barros\t\t81987654321\nIvo Reis'
  await couple.api.post(`/sites/${couple.site.id}/guests/import`, { text })
  await page.addInitScript(() => Object.assign(window, { open: () => null }))
  const pressCountedButton = (key: string) =>
    page
      .getByRole('button', { name: getText(key).split('(')[0] })
      .last()
      .click()

  const cardResponse = page.waitForResponse(/card-images/, { timeout: 120_000 })
  await preview.open('/guests/send', couple)
  await cardResponse
  await preview.capture('guests/send', 1400)

  await pressCountedButton('invitations.send.byEmail')
  await preview.waitForText('invitations.result.finished')
  await preview.capture('guests/send-result')

  await pressCountedButton('invitations.send.byWhatsapp')
  await preview.pressButton('invitations.whatsapp.open')
  await page.getByText('Teresa Barros!').waitFor()
  await preview.capture('guests/whatsapp')

  await preview.pressButton('invitations.whatsapp.skip')
  await preview.capture('guests/whatsapp-finished')
})

test('sending over the daily limit', async ({ preview }) => {
  const counts = { sent: 312, sending: 187, queued: 46, skipped: 0, failed: 1 }
  const unsent = [{ guest_id: 'guest-1', guest_name: 'Rui Teles', status: 'failed' as const, skip_reason: null }]
  preview.api.setRows('/sites/{site_id}/mailings', [buildMailing({ counts, unsent })])
  await preview.open('/guests/mailings/mailing-1', await signInWithPassword())
  await preview.waitForText('invitations.result.sending')
  await preview.capture('guests/send-progress')
})

test('sending on the wedding day', async ({ preview }) => {
  await preview.open('/guests/send', await createPublishedSite({ wedding_date: getDateInDays(0) }))
  await preview.waitForText('invitations.closed.title')
  await preview.capture('guests/send-closed')
})

test('guests loading', async ({ preview }) => {
  preview.api.stall('get', GUESTS_PATH)
  await preview.open('/guests', await signInWithPassword())
  await preview.waitForText('guests.title')
  await preview.capture('guests/loading')
})

test('guests error', async ({ preview }) => {
  preview.api.fail('get', GUESTS_PATH, 500, 'unknown')
  await preview.open('/guests', await signInWithPassword())
  await preview.waitForText('common.loadFailed')
  await preview.capture('guests/error')
})
