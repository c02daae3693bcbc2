import type { Schema } from '../../src/lib/api/types'
import type { InMemoryApi } from './InMemoryApi'

export const GIFT_ITEMS_PATH = '/sites/{site_id}/gift-items'

const PICTURE = { id: 'desert-island', url: '/static/catalog/pictures/desert-island.webp', tint: '#DDEFF0' }

export function buildGiftItem(fields: Partial<Schema<'GiftItem'>> = {}): Schema<'GiftItem'> {
  return {
    id: 'gift-1',
    site_id: 'site-1',
    catalog_id: null,
    title: 'Noites em Noronha',
    category: 'honeymoon',
    photo: null,
    photo_url: null,
    picture: PICTURE,
    unit_price_cents: 20_000,
    shares: 10,
    shares_taken: 0,
    received_cents: 0,
    archived: false,
    ...fields,
  }
}

export function addGiftRoutes(api: InMemoryApi, items: Schema<'GiftItem'>[]): void {
  api.setRows(GIFT_ITEMS_PATH, items, buildGiftItem())
  api.respond('put', '/sites/{site_id}/gift-items/order', () => undefined)
  api.respond('get', '/sites/{site_id}/payment-methods', () => [
    { payment_method: 'card' as const, fee_rate_basis_points: 369 },
  ])
}
