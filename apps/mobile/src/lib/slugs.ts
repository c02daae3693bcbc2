import limits from '@/generated/limits.json'

import { foldText } from './text'

export const SLUG_LIMITS = limits.SiteInputRequest.slug

/** Rewrites text as it is typed, so a trailing hyphen stays. */
export function normalizeSlugInput(text: string): string {
  return foldText(text)
    .replace(/[^a-z0-9]+/g, '-')
    .replace(/^-/, '')
    .slice(0, SLUG_LIMITS.maxLength)
}

/** Joins the partners' first names with `conjunction`: ana-e-leo. */
export function suggestSlug(partnerA: string, partnerB: string, conjunction: string): string {
  const firstNames = [partnerA, partnerB].map((name) => name.trim().split(/\s+/)[0])
  return firstNames.every(Boolean) ? normalizeSlugInput(firstNames.join(` ${conjunction} `)).replace(/-$/, '') : ''
}
