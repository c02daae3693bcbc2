import { Tabs } from 'expo-router/js-tabs'
import { useTranslation } from 'react-i18next'

import { useOfflineCopy } from '@/hooks/useOfflineCopy'
import { useSummary } from '@/hooks/useSummary'
import { useUnreadTicketCount } from '@/hooks/useTickets'

import TabBar, { type Tab } from './TabBar'

export default function CoupleTabs() {
  const { t } = useTranslation()
  const unreadMessageCount = useSummary().data?.unread_message_count
  const unreadTicketCount = useUnreadTicketCount()
  useOfflineCopy()

  const tabs: Tab[] = [
    { name: 'site', label: t('common.tabs.site'), icon: 'heart' },
    { name: 'guests', label: t('common.tabs.guests'), icon: 'people' },
    { name: 'gifts', label: t('common.tabs.gifts'), icon: 'gift' },
    { name: 'messages', label: t('common.tabs.messages'), icon: 'chatbubble-ellipses', badgeCount: unreadMessageCount },
    { name: 'account', label: t('common.tabs.account'), icon: 'person-circle', badgeCount: unreadTicketCount },
  ]

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} tabs={tabs} />}>
      <Tabs.Screen name="site" />
    </Tabs>
  )
}
