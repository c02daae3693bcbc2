import { CormorantGaramond_500Medium } from '@expo-google-fonts/cormorant-garamond/500Medium'
import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular'
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium'
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold'
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold'
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client'
import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'

import RootStack from '@/components/navigation/RootStack'
import ToastHost from '@/components/ui/ToastHost'
import { persistOptions, queryClient } from '@/lib/queryClient'

export { default as ErrorBoundary } from '@/components/navigation/CrashScreen'

// The splash screen would otherwise hide at the first frame, which is blank until the fonts have loaded.
void SplashScreen.preventAutoHideAsync()

export default function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts({
    CormorantGaramond_500Medium,
    PlusJakartaSans_400Regular,
    PlusJakartaSans_500Medium,
    PlusJakartaSans_700Bold,
    PlusJakartaSans_800ExtraBold,
  })
  const isReady = areFontsLoaded || fontError !== null

  useEffect(() => {
    if (isReady) SplashScreen.hide()
  }, [isReady])

  if (!isReady) return null

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <StatusBar style="dark" />
          <RootStack />
          <ToastHost />
        </PersistQueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  )
}
