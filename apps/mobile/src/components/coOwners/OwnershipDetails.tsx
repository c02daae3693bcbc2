import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import EmptyState from '@/components/screen/EmptyState'
import ActionButton from '@/components/ui/ActionButton'
import Avatar from '@/components/ui/Avatar'
import ListGroup from '@/components/ui/ListGroup'
import ListItem from '@/components/ui/ListItem'
import Notice from '@/components/ui/Notice'
import { useCancelCoOwnerInvitation, useRemoveCoOwner } from '@/hooks/useCoOwners'
import { useFormatters } from '@/hooks/useFormatters'
import { useUser } from '@/hooks/useUser'
import type { Ownership } from '@/lib/api/coOwners'

export default function OwnershipDetails({ ownership: { owners, invitation } }: { ownership: Ownership }) {
  const { t } = useTranslation()
  const { formatDate } = useFormatters()
  const user = useUser()
  const cancellation = useCancelCoOwnerInvitation()
  const removal = useRemoveCoOwner()
  const coOwner = owners.find((owner) => !owner.is_primary)

  if (!coOwner && !invitation) {
    return (
      <EmptyState
        icon="people-outline"
        title={t('account.coOwner.empty.title')}
        message={t('account.coOwner.empty.message')}
        action={{
          label: t('account.coOwner.invite'),
          needsConnection: true,
          onPress: () => router.push('/co-owner/invite'),
        }}
      />
    )
  }

  const removalKey = coOwner?.id === user.id ? 'leave' : 'remove'
  return (
    <>
      <ListGroup>
        {owners.map(({ id, name, email, is_primary: isPrimary }) => (
          <ListItem
            key={id}
            leading={<Avatar name={name || email} />}
            title={id === user.id ? t('account.coOwner.you') : name || t('account.coOwner.partner')}
            subtitle={isPrimary ? `${email}\n${t('account.coOwner.primary')}` : email}
          />
        ))}
        {invitation && (
          <ListItem
            icon="mail-outline"
            title={t('account.coOwner.invited')}
            subtitle={`${invitation.email}\n${t('account.coOwner.invitedUntil', { date: formatDate(invitation.expires_at, 'short') })}`}
          />
        )}
      </ListGroup>
      {invitation && (
        <>
          <Notice message={t('account.coOwner.howToAccept')} />
          <ActionButton
            variant="muted"
            label={t('account.coOwner.cancelInvitation')}
            onAction={cancellation.mutateAsync}
          />
        </>
      )}
      {coOwner && (
        <>
          <Notice icon="sync-outline" message={t('account.coOwner.sharedAccess')} />
          <ActionButton
            variant="danger"
            label={t(`account.coOwner.${removalKey}.label`)}
            confirmation={{
              title: t(`account.coOwner.${removalKey}.title`, { name: coOwner.name || coOwner.email }),
              message: t(`account.coOwner.${removalKey}.message`),
              confirmLabel: t(`account.coOwner.${removalKey}.label`),
            }}
            onAction={removal.mutateAsync}
          />
        </>
      )}
    </>
  )
}
