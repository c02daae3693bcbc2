import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import GuestIcon from '@/components/guestSite/ui/GuestIcon'
import GuestText from '@/components/guestSite/ui/GuestText'
import ListGroup from '@/components/ui/ListGroup'
import ListItem from '@/components/ui/ListItem'
import Row from '@/components/ui/Row'
import Sheet from '@/components/ui/Sheet'
import Touchable from '@/components/ui/Touchable'
import { useGuestTheme } from '@/hooks/useGuestSite'
import { usePlaylist } from '@/hooks/usePlaylist'
import type { SectionProps } from '@/lib/api/guestSite'
import { MAX_CONTROL_FONT_SCALE, radii, sizes, spacing } from '@/theme'

import TrackButton from './TrackButton'

/** A bar under the guest site's screens, so that the music and its pause button outlive navigation. */
export default function GuestPlayer({ section }: SectionProps<'music'>) {
  const { t } = useTranslation()
  const { colors } = useGuestTheme()
  const insets = useSafeAreaInsets()
  const playlist = usePlaylist(section.items)
  const [isListOpen, setIsListOpen] = useState(false)
  const { currentTrack, playingId } = playlist

  const startAutoplay = useEffectEvent(() => section.autoplay && currentTrack && playlist.autoplayTrack(currentTrack))
  useEffect(() => void startAutoplay(), [])

  return (
    <Row
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.border, paddingBottom: insets.bottom + spacing.tiny },
      ]}
    >
      <Touchable aria-label={t('guest.music.playlist')} onPress={() => setIsListOpen(true)} style={styles.listButton}>
        <GuestIcon name="musical-notes-outline" />
        <GuestText
          variant="caption"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.title}
        >
          {currentTrack?.title ?? t('guest.music.title')}
        </GuestText>
        <GuestIcon name="chevron-up" size={18} color="muted" />
      </Touchable>
      {currentTrack && (
        <Touchable
          aria-label={t(playingId ? 'guest.music.pause' : 'guest.music.play')}
          onPress={() => playlist.toggleTrack(currentTrack)}
          style={[styles.playButton, { backgroundColor: colors.button }]}
        >
          <GuestIcon name={playingId ? 'pause' : 'play'} size={20} color="on_button" />
        </Touchable>
      )}
      <Sheet title={t('guest.music.title')} isOpen={isListOpen} onClose={() => setIsListOpen(false)}>
        <ListGroup>
          {section.items.map((track) => (
            <ListItem
              key={track.id}
              title={track.title}
              subtitle={playlist.describeTrack(track)}
              trailing={<TrackButton track={track} playlist={playlist} />}
            />
          ))}
        </ListGroup>
      </Sheet>
    </Row>
  )
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.screenPadding, paddingTop: spacing.tiny, borderTopWidth: 1 },
  listButton: { flex: 1, minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  title: { flexShrink: 1 },
  playButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
})
