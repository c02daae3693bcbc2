import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import EventEditor from '@/components/events/EventEditor'
import LoadedScreen from '@/components/screen/LoadedScreen'
import { useEvent } from '@/hooks/useEvents'

export default function EventRoute() {
  const { t } = useTranslation()
  const { eventId } = useLocalSearchParams<{ eventId: string }>()
  return (
    <LoadedScreen title={t('events.edit')} query={useEvent(eventId)}>
      {(event) => <EventEditor event={event} />}
    </LoadedScreen>
  )
}
