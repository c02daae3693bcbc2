import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import MailingResult from '@/components/invitations/MailingResult'
import LoadedScreen from '@/components/screen/LoadedScreen'
import Skeleton from '@/components/screen/Skeleton'
import { useMailing } from '@/hooks/useInvitations'

export default function MailingRoute() {
  const { t } = useTranslation()
  const query = useMailing(useLocalSearchParams<{ mailingId: string }>().mailingId)
  return (
    <LoadedScreen title={t('invitations.result.title')} query={query} skeleton={<Skeleton height={150} />}>
      {(mailing) => <MailingResult mailing={mailing} query={query} />}
    </LoadedScreen>
  )
}
