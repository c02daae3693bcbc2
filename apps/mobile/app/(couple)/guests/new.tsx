import GuestEditor from '@/components/guests/GuestEditor'

export default function NewGuestRoute() {
  return <GuestEditor />
}
