import { Stack } from 'expo-router'
import { StatusBar } from 'expo-status-bar'

import { useGuestSite } from '@/hooks/useGuestSite'

export default function GuestStack() {
  const { theme } = useGuestSite().presentation
  return (
    <>
      <StatusBar style={theme.is_dark ? 'light' : 'dark'} />
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: theme.colors.background } }} />
    </>
  )
}
