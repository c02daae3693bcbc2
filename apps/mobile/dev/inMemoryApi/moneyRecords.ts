import type { Schema } from '../../src/lib/api/types'
import { addGiftRoutes, buildGiftItem } from './gifts'
import type { InMemoryApi } from './InMemoryApi'
import { buildSite, createInMemoryApi } from './records'

export function buildBalance(fields: Partial<Schema<'Balance'>> = {}): Schema<'Balance'> {
  return {
    balance_cents: 57_786,
    gross_cents: 60_000,
    fee_cents: 2214,
    payout_cents: 0,
    refund_cents: 0,
    gift_total_cents: 60_000,
    min_payout_cents: 1000,
    currency_code: 'BRL',
    has_bank_account: true,
    hold_until: null,
    payout_blocker: null,
    ...fields,
  }
}

export function buildReceivedGift(fields: Partial<Schema<'ReceivedGift'>> = {}): Schema<'ReceivedGift'> {
  return {
    id: 'payment-1',
    reference: '7KQ2M9XW4TNB',
    status: 'paid',
    refund_status: null,
    paid_at: '2027-01-05T12:00:00Z',
    gift_item_id: 'gift-1',
    gift_title: 'Noites em Noronha',
    shares_bought: 3,
    amount_cents: 60_000,
    fee_cents: 2214,
    fee_rate_basis_points: 369,
    net_cents: 57_786,
    currency_code: 'BRL',
    payment_method: 'card',
    giver_name: 'Davi Rocha',
    note: 'Boa viagem!',
    is_thanked: false,
    ...fields,
  }
}

export function buildFinancePayout(fields: Partial<Schema<'FinancePayout'>> = {}): Schema<'FinancePayout'> {
  return {
    id: 'payout-1',
    amount_cents: 57_786,
    currency_code: 'BRL',
    status: 'requested',
    failure_reason: '',
    created_at: '2027-01-06T12:00:00Z',
    finished_at: null,
    couple_names: 'Ana & Leo',
    balance_cents: 0,
    country_code: 'BR',
    holder: 'Ana Souza',
    tax_id: '52998224725',
    bank: 'Nubank',
    branch: '0001',
    account: '98765432',
    account_type: 'checking',
    ...fields,
  }
}

/** A couple with one received gift and a bank account. */
export function createMoneyApi({ balance = buildBalance(), site = buildSite() } = {}): InMemoryApi {
  const api = createInMemoryApi({ site })
  addGiftRoutes(api, [buildGiftItem()])
  api.setRecord('/sites/{site_id}/balance', balance)
  api.setRows('/sites/{site_id}/received-gifts', [buildReceivedGift()])
  api.setRows('/sites/{site_id}/payouts', [])
  api.setRecord('/sites/{site_id}/bank-account', {
    bank: 'Nubank',
    account: '••••5432',
    holder: 'Ana Souza',
    tax_id: '••••4725',
    branch: '••••01',
    account_type: 'checking',
    hold_until: '2027-01-01T12:00:00Z',
  })
  return api
}
