import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import DeletionNotice from '@/components/account/DeletionNotice'
import Screen from '@/components/screen/Screen'
import ActionButton from '@/components/ui/ActionButton'
import Button from '@/components/ui/Button'
import type { IconName } from '@/components/ui/Icon'
import ListGroup from '@/components/ui/ListGroup'
import ListItem from '@/components/ui/ListItem'
import { useRequestDeletion } from '@/hooks/useAccount'
import { useSiteQuery } from '@/hooks/useSite'
import { useUser } from '@/hooks/useUser'
import { SiteContext } from '@/providers/SiteProvider'

export default function DeleteAccountRoute() {
  const { t } = useTranslation()
  const user = useUser()
  const siteQuery = useSiteQuery()
  const deletion = useRequestDeletion()

  const exportButton = (
    <Button
      variant="text"
      icon="download-outline"
      label={t('account.deletion.exportFirst')}
      onPress={() => router.push('/profile/export')}
    />
  )

  if (user.purge_at) {
    return (
      <Screen title={t('account.deletion.title')}>
        <SiteContext value={siteQuery.data ?? null}>
          <DeletionNotice />
        </SiteContext>
        {exportButton}
      </Screen>
    )
  }

  const deleteButton = (
    <ActionButton
      variant="danger"
      label={t('account.deletion.submit')}
      confirmation={{
        title: t('account.deletion.confirm.title'),
        message: t('account.deletion.confirm.message'),
        confirmLabel: t('common.delete'),
      }}
      onAction={() => deletion.mutateAsync()}
    />
  )

  function renderConsequence(
    name: 'site' | 'account' | 'checkout' | 'balance' | 'coOwner' | 'siteStays' | 'undo',
    icon: IconName,
  ) {
    return (
      <ListItem
        icon={icon}
        title={t(`account.deletion.effects.${name}.title`)}
        subtitle={t(`account.deletion.effects.${name}.message`)}
      />
    )
  }

  return (
    <Screen
      title={t('account.deletion.title')}
      subtitle={t('account.deletion.subtitle')}
      query={siteQuery}
      footer={siteQuery.data !== undefined && deleteButton}
    >
      {(site) => {
        const deletesSite = site?.owner_ids[0] === user.id
        return (
          <>
            <ListGroup>
              {renderConsequence(deletesSite ? 'site' : 'account', 'trash-outline')}
              {deletesSite && renderConsequence('checkout', 'gift-outline')}
              {deletesSite && renderConsequence('balance', 'wallet-outline')}
              {deletesSite && site.owner_ids.length > 1 && renderConsequence('coOwner', 'people-outline')}
              {site && !deletesSite && renderConsequence('siteStays', 'heart-outline')}
              {renderConsequence('undo', 'arrow-undo-outline')}
            </ListGroup>
            {exportButton}
          </>
        )
      }}
    </Screen>
  )
}
