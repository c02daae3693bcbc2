import { useTranslation } from 'react-i18next'

import IconButton from '@/components/ui/IconButton'
import type { Playlist } from '@/hooks/usePlaylist'
import type { Schema } from '@/lib/api/types'

const ICONS = { play: 'play', pause: 'pause', open: 'open-outline' } as const

export default function TrackButton({ track, playlist }: { track: Schema<'PublicTrack'>; playlist: Playlist }) {
  const { t } = useTranslation()
  const isPlaying = playlist.playingId === track.id
  const playbackAction = isPlaying ? 'pause' : 'play'
  const action = track.audio_url ? playbackAction : 'open'

  return (
    <IconButton
      icon={ICONS[action]}
      variant={isPlaying ? 'primary' : 'muted'}
      label={t(`music.actions.${action}`, { title: track.title })}
      onPress={() => playlist.toggleTrack(track)}
    />
  )
}
