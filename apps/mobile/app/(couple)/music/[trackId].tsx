import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import TrackEditor from '@/components/music/TrackEditor'
import LoadedScreen from '@/components/screen/LoadedScreen'
import { useTrack } from '@/hooks/useMusic'

export default function TrackRoute() {
  const { t } = useTranslation()
  const { trackId } = useLocalSearchParams<{ trackId: string }>()
  return (
    <LoadedScreen title={t('music.edit')} query={useTrack(trackId)}>
      {(track) => <TrackEditor track={track} />}
    </LoadedScreen>
  )
}
