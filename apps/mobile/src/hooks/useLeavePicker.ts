import { router } from 'expo-router'

import { goBack } from '@/lib/navigation'

import { useUser } from './useUser'

/** Returns a function that leaves the picker and its screens for My Site. Staff return to the picker. */
export function useLeavePicker(): () => void {
  const { role } = useUser()
  return () => {
    if (role === 'staff') return goBack()
    // After Create Site the picker is the first screen of the stack, so My Site replaces it.
    if (router.canDismiss()) router.dismissAll()
    router.replace('/site')
  }
}
