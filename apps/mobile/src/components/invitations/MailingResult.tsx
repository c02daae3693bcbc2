import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import ListScreen from '@/components/screen/ListScreen'
import Avatar from '@/components/ui/Avatar'
import Button from '@/components/ui/Button'
import ListItem from '@/components/ui/ListItem'
import ListRowFrame from '@/components/ui/ListRowFrame'
import SectionHeading from '@/components/ui/SectionHeading'
import { useFormatters } from '@/hooks/useFormatters'
import { useGuests } from '@/hooks/useGuests'
import type { ScreenQuery } from '@/hooks/useScreenQuery'
import type { Mailing } from '@/lib/api/invitations'
import { buildGuestIdsParam } from '@/lib/guestList'
import { goBack } from '@/lib/navigation'
import { listUnreachedGuests } from '@/lib/recipients'

import MailingProgress from './MailingProgress'

export default function MailingResult({ mailing, query }: { mailing: Mailing; query: ScreenQuery<Mailing> }) {
  const { t } = useTranslation()
  const { formatDate } = useFormatters()
  const { kind, unsent } = mailing
  const phoneGuests = listUnreachedGuests(useGuests().data ?? [], mailing).filter((guest) => guest.phone !== '')

  return (
    <ListScreen
      title={t(`invitations.kinds.${kind}`)}
      subtitle={formatDate(mailing.created_at, 'dateTime')}
      query={query}
      header={
        <>
          <MailingProgress counts={mailing.counts} />
          {unsent.length > 0 && <SectionHeading title={t('invitations.result.unsent')} />}
        </>
      }
      list={{
        data: unsent,
        keyExtractor: (delivery) => delivery.guest_id,
        renderItem: ({ item, index }) => (
          <ListRowFrame isFirst={index === 0} isLast={index === unsent.length - 1}>
            <ListItem
              leading={<Avatar name={item.guest_name} />}
              title={item.guest_name}
              subtitle={t(`invitations.reasons.${item.skip_reason ?? 'failed'}`)}
              onPress={() => router.push(`/guests/${item.guest_id}`)}
            />
          </ListRowFrame>
        ),
      }}
      emptyState={null}
      footer={
        phoneGuests.length > 0 ? (
          <Button
            icon="logo-whatsapp"
            needsConnection
            label={t('invitations.send.byWhatsapp', { number: phoneGuests.length })}
            onPress={() =>
              router.push({ pathname: '/guests/whatsapp', params: { kind, guestIds: buildGuestIdsParam(phoneGuests) } })
            }
          />
        ) : (
          <Button label={t('common.done')} onPress={goBack} />
        )
      }
    />
  )
}
