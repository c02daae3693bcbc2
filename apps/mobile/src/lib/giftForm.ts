import { z } from 'zod'

import type { components } from '@/generated/api'
import limits from '@/generated/limits.json'

import { buildMoneySchema, formatMoneyInput } from './money'
import { buildTextSchema } from './validation'

type GiftItem = components['schemas']['GiftItem']

/** What the editor starts from: a saved item, a catalogue item, or nothing. */
export type GiftDraft = Partial<GiftItem>

const giftLimits = limits.GiftItemInputRequest

export function buildGiftFormSchema(currencyCode: string, locale: string, sharesTaken = 0) {
  const { minimum, maximum } = giftLimits.shares
  return z.object({
    title: buildTextSchema(giftLimits.title),
    unit_price_cents: buildMoneySchema(currencyCode, locale, giftLimits.unit_price_cents),
    shares: z
      .string()
      .regex(/^\d+$/, 'shares_invalid')
      .transform(Number)
      .pipe(
        z.number().min(minimum, 'shares_invalid').max(maximum, 'shares_invalid').min(sharesTaken, 'shares_below_taken'),
      ),
    category: z.custom<GiftItem['category']>(),
    picture_id: z.string(),
    photo_id: z.string().nullable(),
  })
}

export type GiftFormValues = z.input<ReturnType<typeof buildGiftFormSchema>>

export function toGiftFormValues(draft: GiftDraft, currencyCode: string, locale: string): GiftFormValues {
  return {
    title: draft.title ?? '',
    unit_price_cents: draft.unit_price_cents ? formatMoneyInput(draft.unit_price_cents, currencyCode, locale) : '',
    shares: String(draft.shares ?? 1),
    category: draft.category ?? 'other',
    picture_id: draft.picture?.id ?? '',
    photo_id: draft.photo?.id ?? null,
  }
}

/** Returns the price and share count once both are valid. */
export function readGiftAmounts(
  values: Pick<GiftFormValues, 'unit_price_cents' | 'shares'>,
  currencyCode: string,
  locale: string,
) {
  return buildGiftFormSchema(currencyCode, locale).pick({ unit_price_cents: true, shares: true }).safeParse(values).data
}
