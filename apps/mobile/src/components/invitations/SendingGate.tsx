import { router } from 'expo-router'
import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'

import EmptyState from '@/components/screen/EmptyState'
import Screen from '@/components/screen/Screen'
import { useSite } from '@/hooks/useSite'
import { countDaysUntil } from '@/lib/format'

/** Explains why nothing can be sent while the site is a draft or after RSVP has closed. */
export default function SendingGate({ title, children }: PropsWithChildren<{ title: string }>) {
  const { t } = useTranslation()
  const site = useSite()
  const isClosed = countDaysUntil(site.wedding_date, site.time_zone) <= 0
  if (site.status === 'published' && !isClosed) return children

  return (
    <Screen title={title}>
      {isClosed ? (
        <EmptyState
          icon="heart-outline"
          title={t('invitations.closed.title')}
          message={t('invitations.errors.sending_closed')}
          action={{ label: t('invitations.closed.action'), onPress: () => router.replace('/guests/export') }}
        />
      ) : (
        <EmptyState
          icon="globe-outline"
          title={t('invitations.draft.title')}
          message={t('invitations.draft.message')}
          action={{ label: t('invitations.draft.action'), onPress: () => router.dismissTo('/site') }}
        />
      )}
    </Screen>
  )
}
