import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio'
import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { Schema } from '@/lib/api/types'
import { openExternalUrl } from '@/lib/externalLinks'
import { resolveUrl } from '@/lib/urls'

type PlaylistTrack = Schema<'PublicTrack'>

/** Plays the tracks that have audio, in order and in a loop. A link to a streaming page opens in another app. */
export function usePlaylist(tracks: PlaylistTrack[]) {
  const { t } = useTranslation()
  const player = useAudioPlayer()
  const status = useAudioPlayerStatus(player)
  const [currentId, setCurrentId] = useState<string>()
  const playableTracks = tracks.filter((track) => track.audio_url)
  const currentIndex = playableTracks.findIndex(({ id }) => id === currentId)

  function startTrack({ id, audio_url: audioUrl, stream_url: streamUrl }: PlaylistTrack): void {
    if (!audioUrl) {
      player.pause()
      void openExternalUrl(streamUrl)
      return
    }
    setCurrentId(id)
    player.replace({ uri: resolveUrl(audioUrl) })
    player.play()
  }

  /** Respects silent mode. Android's default is to play regardless, and the mode outlives a player. */
  async function autoplayTrack(track: PlaylistTrack): Promise<void> {
    await setAudioModeAsync({ playsInSilentMode: false })
    startTrack(track)
  }

  /** A tap asks for sound, so it overrides silent mode. */
  async function toggleTrack(track: PlaylistTrack): Promise<void> {
    await setAudioModeAsync({ playsInSilentMode: true })
    if (track.id !== currentId || status.error) startTrack(track)
    else if (status.playing) player.pause()
    else player.play()
  }

  function describeTrack(track: PlaylistTrack): string {
    if (track.id === currentId && status.error) return t('music.playbackFailed')
    return [track.artist, !track.audio_url && t('guest.music.opensOutside')].filter(Boolean).join(' · ')
  }

  const startNextTrack = useEffectEvent(() => {
    if (playableTracks.length > 0) startTrack(playableTracks[(currentIndex + 1) % playableTracks.length])
  })
  useEffect(() => {
    const subscription = player.addListener(
      'playbackStatusUpdate',
      ({ didJustFinish }) => didJustFinish && startNextTrack(),
    )
    return () => subscription.remove()
  }, [player])

  return {
    /** The track that the play button starts or resumes. */
    currentTrack: playableTracks.at(Math.max(currentIndex, 0)),
    playingId: status.playing ? currentId : undefined,
    describeTrack,
    autoplayTrack,
    toggleTrack,
  }
}

export type Playlist = ReturnType<typeof usePlaylist>
