import { router } from 'expo-router'

/** A screen opened by a deep link has no history, so it leads to the start instead. */
export function goBack(): void {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}
