import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import Column from '@/components/ui/Column'
import ListGroup from '@/components/ui/ListGroup'
import ListItem from '@/components/ui/ListItem'
import SectionHeading from '@/components/ui/SectionHeading'
import { useFormatters } from '@/hooks/useFormatters'
import { useRecentMailings } from '@/hooks/useInvitations'

export default function RecentMailings() {
  const { t } = useTranslation()
  const { formatDate } = useFormatters()
  const mailings = useRecentMailings().data?.results ?? []
  if (mailings.length === 0) return null

  return (
    <Column>
      <SectionHeading title={t('invitations.send.recent')} />
      <ListGroup>
        {mailings.map((mailing) => (
          <ListItem
            key={mailing.id}
            icon="mail-outline"
            title={t(`invitations.kinds.${mailing.kind}`)}
            subtitle={formatDate(mailing.created_at, 'dateTime')}
            onPress={() => router.push(`/guests/mailings/${mailing.id}`)}
          />
        ))}
      </ListGroup>
    </Column>
  )
}
