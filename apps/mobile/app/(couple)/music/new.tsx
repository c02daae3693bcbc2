import TrackEditor from '@/components/music/TrackEditor'

export default function NewTrackRoute() {
  return <TrackEditor />
}
