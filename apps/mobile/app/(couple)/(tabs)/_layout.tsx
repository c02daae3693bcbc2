import { Redirect } from 'expo-router'

import CoupleTabs from '@/components/navigation/CoupleTabs'
import { useUser } from '@/hooks/useUser'

export default function TabsLayout() {
  return useUser().role === 'staff' ? <Redirect href="/staff" /> : <CoupleTabs />
}
