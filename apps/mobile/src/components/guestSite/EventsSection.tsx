import { useTranslation } from 'react-i18next'

import { useGuestSite } from '@/hooks/useGuestSite'
import type { SectionProps } from '@/lib/api/guestSite'

import PublicEventCard from './PublicEventCard'
import GuestText from './ui/GuestText'

export default function EventsSection({ section }: SectionProps<'events'>) {
  const { t } = useTranslation()
  const { city } = useGuestSite()
  return (
    <>
      {section.items.map((event) => (
        <PublicEventCard key={event.id} event={event} />
      ))}
      <GuestText variant="caption" color="muted" align="center">
        {t('guest.events.localTime', { city })}
      </GuestText>
    </>
  )
}
