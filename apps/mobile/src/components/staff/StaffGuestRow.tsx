import RsvpBadge from '@/components/guests/RsvpBadge'
import Avatar from '@/components/ui/Avatar'
import ListItem from '@/components/ui/ListItem'
import type { StaffGuest } from '@/lib/api/staffConsole'

export default function StaffGuestRow({ guest, onPress }: { guest: StaffGuest; onPress(): void }) {
  return (
    <ListItem
      leading={<Avatar name={guest.name} />}
      title={guest.name}
      subtitle={guest.group}
      trailing={<RsvpBadge guest={guest} />}
      onPress={onPress}
    />
  )
}
