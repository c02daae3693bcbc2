import { useTranslation } from 'react-i18next'

import RsvpBadge from '@/components/guests/RsvpBadge'
import Avatar from '@/components/ui/Avatar'
import ListItem from '@/components/ui/ListItem'
import type { StaffGuest } from '@/lib/api/staffConsole'

export default function StaffGuestRow({ guest, onPress }: { guest: StaffGuest; onPress(): void }) {
  const { t } = useTranslation()
  return (
    <ListItem
      leading={<Avatar name={guest.name} />}
      title={guest.name}
      subtitle={[guest.group, t('staff.rsvp.seatCount', { count: guest.seats })].filter(Boolean).join(' · ')}
      trailing={<RsvpBadge guest={guest} />}
      onPress={onPress}
    />
  )
}
