import { t, type TFunction } from 'i18next'

import { getErrorCode } from '@/lib/requestError'

import { texts } from './locales/en'

const ERROR_GROUPS = [...Object.keys(texts), ...Object.keys(texts.guest).map((name) => `guest.${name}`)]

/** Finds `errors.<code>` in whichever namespace defines it. */
export function translateErrorCode(code: string, translate: TFunction = t): string {
  const keys = [...ERROR_GROUPS.map((group) => `${group}.errors.${code}`), 'common.errors.unknown']
  return translate(keys as ['common.errors.unknown'])
}

export function translateError(error: unknown): string {
  return translateErrorCode(getErrorCode(error))
}
