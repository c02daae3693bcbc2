import GuestCard from '@/components/guestSite/ui/GuestCard'
import GuestText from '@/components/guestSite/ui/GuestText'
import type { Schema } from '@/lib/api/types'

export default function PublicMessageCard({ message }: { message: Schema<'PublicMessage'> }) {
  return (
    <GuestCard>
      <GuestText align="center">{`“${message.body}”`}</GuestText>
      <GuestText variant="eyebrow" color="muted" align="center">
        {message.author}
      </GuestText>
    </GuestCard>
  )
}
