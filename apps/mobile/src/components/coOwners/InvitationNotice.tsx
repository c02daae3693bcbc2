import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import Card from '@/components/ui/Card'
import ListItem from '@/components/ui/ListItem'
import { useReceivedInvitations } from '@/hooks/useCoOwners'
import { formatCoupleNames } from '@/lib/text'

/** Leads to an invitation that arrives while Create Site is already open. */
export default function InvitationNotice() {
  const { t } = useTranslation()
  const invitation = useReceivedInvitations().data?.[0]
  if (!invitation) return null

  return (
    <Card isFlush>
      <ListItem
        icon="mail-unread-outline"
        title={t('account.invitation.title')}
        subtitle={formatCoupleNames(invitation.site)}
        onPress={() => router.replace('/invitation')}
      />
    </Card>
  )
}
