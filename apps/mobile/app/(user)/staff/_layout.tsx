import { Redirect, Stack } from 'expo-router'

import { stackOptions } from '@/components/navigation/stackOptions'
import { useUser } from '@/hooks/useUser'

export default function StaffLayout() {
  if (useUser().role !== 'staff') return <Redirect href="/" />
  return <Stack screenOptions={stackOptions} />
}
