import { useTranslation } from 'react-i18next'

import Badge from '@/components/ui/Badge'
import type { Guest } from '@/lib/api/guests'

import { RSVP_TONES } from './rsvpStyles'

export default function RsvpBadge({ guest }: { guest: Pick<Guest, 'rsvp' | 'seats' | 'seats_confirmed'> }) {
  const { t } = useTranslation()
  const label = t(`guests.badge.${guest.rsvp}`, { confirmed: guest.seats_confirmed, count: guest.seats })
  return <Badge tone={RSVP_TONES[guest.rsvp]} label={label} />
}
