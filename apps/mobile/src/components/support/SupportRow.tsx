import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import Badge from '@/components/ui/Badge'
import ListItem from '@/components/ui/ListItem'
import { useSupportStatusText } from '@/hooks/useSupport'
import { useUnreadTicketCount } from '@/hooks/useTickets'

export default function SupportRow() {
  const { t } = useTranslation()
  const unreadCount = useUnreadTicketCount()
  return (
    <ListItem
      icon="help-buoy-outline"
      title={t('support.title')}
      subtitle={useSupportStatusText()}
      trailing={
        unreadCount > 0 ? (
          <Badge tone="success" label={t('support.tickets.unread', { count: unreadCount })} />
        ) : undefined
      }
      onPress={() => router.push('/support')}
    />
  )
}
