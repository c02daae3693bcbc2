import { router } from 'expo-router'
import { StyleSheet } from 'react-native'

import Column from '@/components/ui/Column'
import ListItem from '@/components/ui/ListItem'
import Row from '@/components/ui/Row'
import SortableList from '@/components/ui/SortableList'
import { useReorderTracks } from '@/hooks/useMusic'
import { usePlaylist } from '@/hooks/usePlaylist'
import type { Track } from '@/lib/api/music'
import { spacing } from '@/theme'

import TrackButton from './TrackButton'

export default function TrackList({ tracks }: { tracks: Track[] }) {
  const playlist = usePlaylist(tracks)
  const reorderTracks = useReorderTracks()

  return (
    <SortableList
      items={tracks}
      getLabel={(track) => track.title}
      onReorder={reorderTracks}
      renderItem={(track) => (
        <Row style={styles.row}>
          <TrackButton track={track} playlist={playlist} />
          <Column isFlexible>
            <ListItem
              title={track.title}
              subtitle={playlist.describeTrack(track)}
              actionIcon={null}
              onPress={() => router.push(`/music/${track.id}`)}
            />
          </Column>
        </Row>
      )}
    />
  )
}

const styles = StyleSheet.create({
  row: { gap: 0, paddingLeft: spacing.gap },
})
