/** Arranges gifts, payments and bank details on the running test server. */
import axios from 'axios'

import type { components } from '../../src/generated/api'
import { anonymousApi, FIXED_CODE, SERVER_URL, type TestCouple } from './api'

type Schemas = components['schemas']
type Payment = Schemas['GiverPayment']

const sandbox = axios.create({ baseURL: `${SERVER_URL}/dev`, adapter: 'http' })

/** Adds the item of acceptance check 7: 10 shares of 20,000 cents. */
export async function createHoneymoonItem(
  { api, site }: TestCouple,
  fields: Partial<Schemas['GiftItemInputRequest']> = {},
): Promise<Schemas['GiftItem']> {
  const item = { title: 'Noites em Noronha', category: 'honeymoon', unit_price_cents: 20_000, shares: 10, ...fields }
  return (await api.post(`/sites/${site.id}/gift-items`, item)).data
}

export async function addStarterList({ api, site }: TestCouple, starterListId: string): Promise<void> {
  await api.post(`/sites/${site.id}/gift-items/starter-list`, { starter_list_id: starterListId })
}

export async function fetchSharesTaken({ api, site }: TestCouple): Promise<number> {
  return (await api.get(`/sites/${site.id}/gift-items`)).data.results[0].shares_taken
}

export async function startPayment(
  { site }: TestCouple,
  giftItemId: string,
  fields: Partial<Schemas['PaymentInputRequest']> = {},
): Promise<Payment> {
  const defaults = { shares_bought: 1, giver_name: 'Davi Rocha', payment_method: 'card' }
  return (
    await anonymousApi.post('/guest/payments', { slug: site.slug, gift_item_id: giftItemId, ...defaults, ...fields })
  ).data
}

/** Opens `paymentUrl` as a browser would, and presses the sandbox page's Pay or Fail button. */
export async function pressSandboxButton(paymentUrl: string, status: 'paid' | 'failed'): Promise<void> {
  const redirectOptions = { maxRedirects: 0, validateStatus: (statusCode: number) => statusCode === 302 }
  const sandboxPath = (await sandbox.get(paymentUrl, redirectOptions)).headers.location
  await sandbox.post(new URL(sandboxPath, paymentUrl).href, `status=${status}`, redirectOptions)
}

export async function giveGift(...checkout: Parameters<typeof startPayment>): Promise<Payment> {
  const payment = await startPayment(...checkout)
  await pressSandboxButton(payment.payment_url ?? '', 'paid')
  return payment
}

export async function expirePayment(paymentId: string): Promise<void> {
  await sandbox.post(`/payments/${paymentId}/expire`)
}

export async function saveBankAccount({ api, site }: TestCouple): Promise<void> {
  const details = { holder: 'Ana Souza', tax_id: '52998224725', bank: 'Nubank', branch: '0001', account: '98765432' }
  await api.post(`/sites/${site.id}/bank-account/code`, details)
  await api.put(`/sites/${site.id}/bank-account`, { ...details, code: FIXED_CODE })
}

export async function endPayoutHold({ site }: TestCouple): Promise<void> {
  await sandbox.post(`/sites/${site.id}/end-payout-hold`)
}
