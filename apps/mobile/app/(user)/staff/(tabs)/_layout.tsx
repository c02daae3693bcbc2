import { Tabs } from 'expo-router/js-tabs'
import { useTranslation } from 'react-i18next'

import TabBar, { type Tab } from '@/components/navigation/TabBar'
import { useSetupJobs } from '@/hooks/useSetupJobs'
import { useTicketQueue } from '@/hooks/useStaffTickets'

export default function StaffTabsLayout() {
  const { t } = useTranslation()
  const openTickets = useTicketQueue({ status: 'open' }).data ?? []
  const activeJobs = useSetupJobs('active').data ?? []
  const tabs: Tab[] = [
    {
      name: 'index',
      label: t('staff.tabs.tickets'),
      icon: 'file-tray-full',
      badgeCount: openTickets.filter((ticket) => ticket.is_unread).length,
    },
    { name: 'phone-rsvp', label: t('staff.tabs.rsvp'), icon: 'call' },
    {
      name: 'setup-jobs',
      label: t('staff.tabs.jobs'),
      icon: 'color-wand',
      badgeCount: activeJobs.filter((job) => !job.assignee_id).length,
    },
    { name: 'account', label: t('common.tabs.account'), icon: 'person-circle' },
  ]

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} tabs={tabs} />}>
      {tabs.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  )
}
