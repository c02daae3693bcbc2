import EventEditor from '@/components/events/EventEditor'

export default function NewEventRoute() {
  return <EventEditor />
}
