import { Stack } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'

import GuestPlayer from '@/components/music/GuestPlayer'
import { useGuestSite } from '@/hooks/useGuestSite'

export default function GuestStack() {
  const {
    presentation: { theme },
    sections: { music },
  } = useGuestSite()
  const insets = useSafeAreaInsets()

  return (
    <>
      <StatusBar style={theme.is_dark ? 'light' : 'dark'} />
      {/* The player's bar takes the bottom inset from the screens above it. */}
      <SafeAreaInsetsContext value={music ? { ...insets, bottom: 0 } : insets}>
        <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: theme.colors.background } }} />
      </SafeAreaInsetsContext>
      {music && <GuestPlayer section={music} />}
    </>
  )
}
