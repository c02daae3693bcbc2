import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import EventCard from '@/components/events/EventCard'
import CardSkeleton from '@/components/screen/CardSkeleton'
import EmptyState from '@/components/screen/EmptyState'
import Screen from '@/components/screen/Screen'
import IconButton from '@/components/ui/IconButton'
import Notice from '@/components/ui/Notice'
import limits from '@/generated/limits.json'
import { useEvents } from '@/hooks/useEvents'

export default function EventsRoute() {
  const { t } = useTranslation()
  const eventsQuery = useEvents()
  const isFull = (eventsQuery.data?.length ?? 0) >= limits.site.maxEventCount
  const addAction = { label: t('events.add'), needsConnection: true, onPress: () => router.push('/events/new') }

  return (
    <Screen
      title={t('events.title')}
      actions={<IconButton icon="add" variant="primary" isDisabled={isFull} {...addAction} />}
      query={eventsQuery}
      skeleton={[0, 1].map((index) => (
        <CardSkeleton key={index} pictureHeight={120} />
      ))}
    >
      {(events) => (
        <>
          {isFull && <Notice message={t('events.errors.event_limit_reached')} />}
          {events.map((event) => (
            <EventCard key={event.id} event={event} />
          ))}
          {events.length === 0 && (
            <EmptyState
              icon="calendar-outline"
              title={t('events.empty.title')}
              message={t('events.empty.message')}
              action={{ ...addAction, label: t('events.empty.action') }}
            />
          )}
        </>
      )}
    </Screen>
  )
}
