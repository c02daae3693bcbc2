export default function SupportRow() {
  const { t } = useTranslation()
  const unreadCount = useUnreadTicketCount()
  return (
    <ListItem
      icon="help-buoy-outline"
      title={t('support.title')}
      subtitle={useSupportStatusText()}
      trailing={unreadCount > 0 ? <Badge tone="success" label={t('support.tickets.unread', { count: unreadCount })} /> : undefined}
      onPress={() => router.push('/support')}
    />
  )
}
