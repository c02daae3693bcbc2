import { storePendingLink } from '@/lib/pendingLink'

/** expo-router calls this with each URL that opens the app, before its route guards apply. */
export function redirectSystemPath({ path }: { path: string }): string {
  storePendingLink(path)
  return path
}
