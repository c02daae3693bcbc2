import { useIsMutating } from '@tanstack/react-query'
import { Redirect, router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import InvitationCard from '@/components/coOwners/InvitationCard'
import CardSkeleton from '@/components/screen/CardSkeleton'
import Screen from '@/components/screen/Screen'
import IconButton from '@/components/ui/IconButton'
import { useReceivedInvitations } from '@/hooks/useCoOwners'
import { useSiteQuery } from '@/hooks/useSite'

export default function InvitationRoute() {
  const { t } = useTranslation()
  const invitationsQuery = useReceivedInvitations()
  const siteQuery = useSiteQuery()
  const isAnswering = useIsMutating() > 0

  if (siteQuery.data) return <Redirect href="/site" />
  // Accepting empties the list, possibly before the new site has loaded.
  if (invitationsQuery.data?.length === 0 && !isAnswering && !siteQuery.isFetching) return <Redirect href="/" />
  return (
    <Screen
      kind="root"
      title={t('account.invitation.title')}
      actions={
        <IconButton icon="person-outline" label={t('common.tabs.account')} onPress={() => router.push('/profile')} />
      }
      query={invitationsQuery}
      skeleton={<CardSkeleton pictureHeight={190} />}
    >
      {(invitations) => invitations.map((invitation) => <InvitationCard key={invitation.id} invitation={invitation} />)}
    </Screen>
  )
}
