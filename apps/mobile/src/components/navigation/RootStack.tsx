import { Stack } from 'expo-router'

import { useServerConnection } from '@/hooks/useConnection'
import { useUploadScheduler } from '@/hooks/useUploadQueue'
import { usePush } from '@/hooks/usePush'
import { useIsSignedIn } from '@/hooks/useUser'

import { stackOptions } from './stackOptions'

/** Routes outside the three groups, such as the guest site, need no account. */
export default function RootStack() {
  const isSignedIn = useIsSignedIn()
  useServerConnection()
  usePush()
  useUploadScheduler()

  return (
    <Stack screenOptions={stackOptions}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(auth)" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(couple)" options={{ animation: 'fade' }} />
        <Stack.Screen name="(user)" />
      </Stack.Protected>
    </Stack>
  )
}
