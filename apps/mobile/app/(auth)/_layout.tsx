import { Stack } from 'expo-router'

import { stackOptions } from '@/components/navigation/stackOptions'

export default function AuthLayout() {
  return <Stack screenOptions={stackOptions} />
}
