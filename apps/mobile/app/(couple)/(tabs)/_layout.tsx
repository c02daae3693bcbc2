import { Redirect } from 'expo-router'
import { Tabs } from 'expo-router/js-tabs'
import { useTranslation } from 'react-i18next'

import TabBar, { type Tab } from '@/components/navigation/TabBar'
import { useUser } from '@/hooks/useUser'

export default function TabsLayout() {
  const { t } = useTranslation()
  const user = useUser()
  if (user.role === 'staff') return <Redirect href="/staff" />

  const tabs: Tab[] = [
    { name: 'site', label: t('common.tabs.site'), icon: 'heart' },
    { name: 'guests', label: t('common.tabs.guests'), icon: 'people' },
    { name: 'gifts', label: t('common.tabs.gifts'), icon: 'gift' },
    { name: 'messages', label: t('common.tabs.messages'), icon: 'chatbubble-ellipses' },
    { name: 'account', label: t('common.tabs.account'), icon: 'person-circle' },
  ]

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} tabs={tabs} />}>
      <Tabs.Screen name="site" />
    </Tabs>
  )
}
