import { router } from 'expo-router'
import { use } from 'react'
import { useTranslation } from 'react-i18next'

import Screen from '@/components/screen/Screen'
import type { ScreenFrameProps } from '@/components/screen/ScreenFrame'
import SupportRow from '@/components/support/SupportRow'
import Avatar from '@/components/ui/Avatar'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import ListGroup from '@/components/ui/ListGroup'
import ListItem from '@/components/ui/ListItem'
import SectionHeading from '@/components/ui/SectionHeading'
import { useUser } from '@/hooks/useUser'
import { signOut } from '@/lib/api/auth'
import { confirmAction } from '@/lib/feedback'
import { SiteContext } from '@/providers/SiteProvider'

import DeletionNotice from './DeletionNotice'
import LanguageRow from './LanguageRow'
import PremiumStatusCard from './PremiumStatusCard'

/** The same screen serves a couple, a user who has no site yet, and staff. */
export default function AccountScreen({ kind }: Pick<ScreenFrameProps, 'kind'>) {
  const { t } = useTranslation()
  const user = useUser()
  const site = use(SiteContext)
  const isCouple = user.role === 'couple'

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('account.signOut.title'),
      message: t('account.signOut.message'),
      confirmLabel: t('account.signOut.label'),
    })
    if (isConfirmed) await signOut()
  }

  return (
    <Screen kind={kind} title={t('common.tabs.account')}>
      <DeletionNotice />
      <Card isFlush>
        <ListItem
          leading={<Avatar name={user.name || user.email} />}
          title={user.name || t('account.name.add')}
          subtitle={user.email}
          onPress={() => router.push('/profile/name')}
        />
      </Card>
      {site && <PremiumStatusCard site={site} />}
      {isCouple && (
        <ListGroup>
          {site && (
            <ListItem
              icon="people-outline"
              title={t('account.coOwner.title')}
              subtitle={t(site.owner_ids.length > 1 ? 'account.coOwner.shared' : 'account.coOwner.notShared')}
              onPress={() => router.push('/co-owner')}
            />
          )}
          <SupportRow />
        </ListGroup>
      )}

      <SectionHeading title={t('account.preferences')} />
      <ListGroup>
        <LanguageRow />
        <ListItem
          icon="lock-closed-outline"
          title={t(user.has_password ? 'account.password.change' : 'account.password.set')}
          subtitle={user.has_password ? undefined : t('account.password.unset')}
          onPress={() => router.push('/profile/password')}
        />
      </ListGroup>

      <SectionHeading title={t('account.privacy')} />
      <ListGroup>
        <ListItem
          icon="shield-checkmark-outline"
          title={t('account.legal.privacy')}
          onPress={() => router.push('/legal/privacy')}
        />
        <ListItem
          icon="document-text-outline"
          title={t('account.legal.terms')}
          onPress={() => router.push('/legal/terms')}
        />
        {isCouple && (
          <ListItem
            icon="download-outline"
            title={t('account.export.title')}
            onPress={() => router.push('/profile/export')}
          />
        )}
        {isCouple && (
          <ListItem
            isDestructive
            icon="trash-outline"
            title={t('account.deletion.title')}
            onPress={() => router.push('/profile/delete')}
          />
        )}
      </ListGroup>
      <Button variant="muted" icon="log-out-outline" label={t('account.signOut.label')} onPress={confirmSignOut} />
    </Screen>
  )
}
