import { useTranslation } from 'react-i18next'

import Avatar from '@/components/ui/Avatar'
import Badge from '@/components/ui/Badge'
import ListItem from '@/components/ui/ListItem'
import type { StaffGuest } from '@/lib/api/staffConsole'
import type { Tone } from '@/theme'

const RSVP_TONES: Record<StaffGuest['rsvp'], Tone> = { yes: 'success', no: 'danger', pending: 'warning' }

export default function StaffGuestRow({ guest, onPress }: { guest: StaffGuest; onPress(): void }) {
  const { t } = useTranslation()
  const answer = t(`staff.rsvp.answers.${guest.rsvp}`, { confirmed: guest.seats_confirmed, seats: guest.seats })
  return (
    <ListItem
      leading={<Avatar name={guest.name} />}
      title={guest.name}
      subtitle={[guest.group, t('staff.rsvp.seatCount', { count: guest.seats })].filter(Boolean).join(' · ')}
      trailing={<Badge tone={RSVP_TONES[guest.rsvp]} label={answer} />}
      onPress={onPress}
    />
  )
}
