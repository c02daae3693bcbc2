import { useTranslation } from 'react-i18next'

import ListSkeleton from '@/components/screen/ListSkeleton'
import QueryContent from '@/components/screen/QueryContent'
import IconCircle from '@/components/ui/IconCircle'
import ListGroup from '@/components/ui/ListGroup'
import ListItem from '@/components/ui/ListItem'
import Notice from '@/components/ui/Notice'
import { useFormatters } from '@/hooks/useFormatters'
import { useRsvpRecords } from '@/hooks/useGuests'
import { useDeliveries } from '@/hooks/useInvitations'
import type { RsvpRecord } from '@/lib/api/guests'
import type { Delivery } from '@/lib/api/invitations'

import { RSVP_ICONS, RSVP_TONES } from './rsvpStyles'

const CHANNEL_ICONS = { email: 'mail-outline', whatsapp: 'logo-whatsapp' } as const

/** The guest's answers and the messages sent to them, newest first. */
export default function GuestHistory({ guestId }: { guestId: string }) {
  const { t } = useTranslation()
  const { formatDate } = useFormatters()
  const records = useRsvpRecords(guestId)
  const deliveries = useDeliveries(guestId)

  const describeRecord = (record: RsvpRecord) => ({
    id: record.id,
    time: record.created_at,
    leading: <IconCircle icon={RSVP_ICONS[record.rsvp]} tone={RSVP_TONES[record.rsvp]} />,
    title: record.rsvp === 'yes' ? t('guests.history.yes', { count: record.seats_confirmed }) : t('guests.history.no'),
    detail: t(`guests.source.${record.source}`),
  })
  const describeDelivery = (delivery: Delivery) => ({
    id: delivery.id,
    time: delivery.sent_at ?? delivery.created_at,
    leading: (
      <IconCircle icon={CHANNEL_ICONS[delivery.channel]} tone={delivery.status === 'failed' ? 'danger' : 'gold'} />
    ),
    title: t(`invitations.kinds.${delivery.kind}`),
    detail: t(delivery.channel === 'whatsapp' ? 'guests.history.whatsapp' : `guests.history.email.${delivery.status}`),
  })
  const query = {
    data: records.data &&
      deliveries.data && [...records.data.map(describeRecord), ...deliveries.data.map(describeDelivery)],
    error: records.error ?? deliveries.error,
    refetch: () => Promise.all([records.refetch(), deliveries.refetch()]),
  }

  return (
    <QueryContent query={query} skeleton={<ListSkeleton rowCount={2} />}>
      {(entries) =>
        entries.length === 0 ? (
          <Notice message={t('guests.history.empty')} />
        ) : (
          <ListGroup>
            {entries
              .sort((first, second) => Date.parse(second.time) - Date.parse(first.time))
              .map(({ id, time, detail, ...item }) => (
                <ListItem key={id} {...item} subtitle={`${formatDate(time, 'dateTime')} · ${detail}`} />
              ))}
          </ListGroup>
        )
      }
    </QueryContent>
  )
}
