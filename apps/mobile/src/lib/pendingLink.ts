/** A deep link to a private route that arrives while signed out. It opens after the next sign-in. */
import { isSignedIn$ } from './session'

const APP_SCHEME_PATTERN = /^convidalia:\/*/
/** Matches the start and the routes outside the (couple) and (user) groups. */
const PUBLIC_PATH_PATTERN = /^\/(s|guest|legal|welcome|sign-in|verify-code|password-sign-in)?([/?]|$)/

let pendingPath: string | null = null

export function storePendingLink(url: string): void {
  const path = url.replace(APP_SCHEME_PATTERN, '/')
  const isPrivatePath = path.startsWith('/') && !PUBLIC_PATH_PATTERN.test(path)
  pendingPath = isPrivatePath && !isSignedIn$.peek() ? path : null
}

export function getPendingPath(): string | null {
  return pendingPath
}

export function clearPendingLink(): void {
  pendingPath = null
}
