import AxeBuilder from '@axe-core/playwright'
import { expect, type Page } from '@playwright/test'

const SETTLE_DELAY_MS = 1000

export async function expectNoAxeViolations(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).analyze()
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html).join(' ')}`)).toEqual([])
}

export async function searchByName(page: Page, name: string): Promise<void> {
  await page.getByLabel('Nome e sobrenome').fill(name)
  await page.getByRole('button', { name: 'Buscar meu convite' }).click()
}

export async function searchByCode(page: Page, inviteCode: string): Promise<void> {
  await page.getByText('Tenho um código').click()
  await page.getByLabel('Código do convite').fill(inviteCode)
  await page.getByRole('button', { name: 'Usar o código' }).click()
}

/** Answers each seat of the RSVP form in order, without sending it. */
export async function chooseSeatAnswers(page: Page, answers: boolean[]): Promise<void> {
  for (const [index, isAttending] of answers.entries()) {
    const seat = page.getByRole('group').nth(index)
    await seat.getByLabel(isAttending ? 'Vai' : 'Não vai', { exact: true }).check()
  }
}

/** Fonts and artwork are requested only once the page is drawn, which can come after the network first goes idle. */
export async function waitForFirstView(page: Page): Promise<void> {
  await page.screenshot()
  await page.evaluate(() => document.fonts.ready)
  await page.waitForTimeout(SETTLE_DELAY_MS)
}
