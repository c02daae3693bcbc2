/** Amounts as users type them. No step uses floating point, so `89,90` is exactly 8990. */
import { z } from 'zod'

import { getCurrencyExponent } from './countries'

const AMOUNT_PATTERN = /^(\d+|[1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:([.,])(\d{0,2}))?$/

function getDecimalSeparator(locale: string): string {
  return (1.5).toLocaleString(locale).replace(/\d/g, '')
}

/**
 * Returns minor units, or null for text that is not an amount of `currencyCode`. Either separator may start the
 * decimals, since the keypad follows the device and not `locale`. `89,900` in pt-BR is ambiguous, so it is refused.
 */
export function parseMoney(text: string, currencyCode: string, locale: string): number | null {
  const match = AMOUNT_PATTERN.exec(text.trim())
  if (!match) return null
  const [, wholeText, groupSeparator, decimalSeparator, decimals = ''] = match
  const exponent = getCurrencyExponent(currencyCode)
  if (decimals.length > exponent) return null
  if (groupSeparator === (decimalSeparator ?? getDecimalSeparator(locale))) return null
  return Number(wholeText.replace(/\D/g, '') + decimals.padEnd(exponent, '0'))
}

/** The inverse of `parseMoney`: 8990 is `89,90` in pt-BR, and 20000 is `200`. */
export function formatMoneyInput(amountCents: number, currencyCode: string, locale: string): string {
  const exponent = getCurrencyExponent(currencyCode)
  const fraction = amountCents % 10 ** exponent
  const wholeText = String((amountCents - fraction) / 10 ** exponent)
  if (fraction === 0) return wholeText
  return `${wholeText}${getDecimalSeparator(locale)}${String(fraction).padStart(exponent, '0')}`
}

/** Validates a MoneyField's text and gives minor units. `limits` is a field of `@/generated/limits.json`. */
export function buildMoneySchema(currencyCode: string, locale: string, { minimum = 1, maximum = Infinity } = {}) {
  const invalidCode = getCurrencyExponent(currencyCode) === 0 ? 'whole_amount_invalid' : 'amount_invalid'
  return z
    .string()
    .trim()
    .min(1, 'required')
    .transform((text) => parseMoney(text, currencyCode, locale))
    .pipe(z.number(invalidCode).min(minimum, 'min_value').max(maximum, 'max_value'))
}
