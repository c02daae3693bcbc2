import type { components } from '@/generated/api'

import { foldText } from './text'

type Schemas = components['schemas']
type Idea = Schemas['CatalogIdeaDetail']
type Variant = Schemas['Variant']
type Choice = Schemas['CatalogChoice']

export interface PriceRange {
  min_price_cents?: number
  max_price_cents?: number
}

export interface CatalogFilters {
  category?: Schemas['CatalogCategory']['id']
  priceRange?: PriceRange
}

export const MAX_VISIBLE_VARIANT_COUNT = 8

/** `[100, 300]` gives up to 100, 100 to 300, and from 300. */
export function listPriceRanges(stepsCents: number[]): PriceRange[] {
  return [...stepsCents, undefined].map((step, index) => ({
    min_price_cents: stepsCents[index - 1],
    max_price_cents: step,
  }))
}

export function getIdeaId(catalogId: string): string {
  return catalogId.split('.')[0]
}

/** Returns the item `catalogId` or, when the idea has no such item, its cheapest. */
export function getChoice(idea: Idea, catalogId: string | undefined): Choice {
  return idea.items.find(({ id }) => id === catalogId) ?? idea.items[0]
}

/** Returns the id of the item that differs from `choice` only in the group at `groupIndex`. */
export function replaceVariant(idea: Idea, choice: Choice, groupIndex: number, variantId: string): string {
  return [idea.id, ...choice.variant_ids.map((id, index) => (index === groupIndex ? variantId : id))].join('.')
}

export function searchVariants(variants: Variant[], search: string): Variant[] {
  const term = foldText(search)
  return variants.filter(({ label }) => foldText(label).includes(term))
}

/** Returns the first variants, and the selected one wherever it is. */
export function listVisibleVariants(variants: Variant[], selectedId: string): Variant[] {
  return variants.filter(({ id }, index) => index < MAX_VISIBLE_VARIANT_COUNT || id === selectedId)
}

export function toCatalogGiftInput({ id, title, unit_price_cents, shares }: Choice): Schemas['GiftItemInputRequest'] {
  return { catalog_id: id, title, unit_price_cents, shares }
}
