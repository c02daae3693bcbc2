import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import AutoplaySwitch from '@/components/music/AutoplaySwitch'
import TrackList from '@/components/music/TrackList'
import EmptyState from '@/components/screen/EmptyState'
import Screen from '@/components/screen/Screen'
import ActionButton from '@/components/ui/ActionButton'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import Notice from '@/components/ui/Notice'
import ProgressMeter from '@/components/ui/ProgressMeter'
import Typography from '@/components/ui/Typography'
import { useAudioImport, useTracks } from '@/hooks/useMusic'
import { translateErrorCode } from '@/i18n/errors'
import { MAX_TRACK_COUNT } from '@/lib/api/music'

export default function MusicRoute() {
  const { t } = useTranslation()
  const tracksQuery = useTracks()
  const { pickAndImport, activeUpload, failures } = useAudioImport()
  const trackCount = tracksQuery.data?.length ?? 0
  const isFull = trackCount >= MAX_TRACK_COUNT

  const addButtons = (
    <>
      <ActionButton label={t('music.addFiles')} isDisabled={activeUpload !== null} onAction={pickAndImport} />
      <Button
        variant="secondary"
        label={t('music.addLink')}
        needsConnection
        onPress={() => router.push('/music/new')}
      />
    </>
  )
  const footer = isFull ? <Notice message={t('music.errors.track_limit_reached')} /> : addButtons

  return (
    <Screen
      title={t('music.title')}
      subtitle={trackCount > 0 ? t('music.usage', { used: trackCount, limit: MAX_TRACK_COUNT }) : undefined}
      query={tracksQuery}
      footer={trackCount > 0 && footer}
    >
      {(tracks) => (
        <>
          {failures.map(({ fileName, code }, index) => (
            <Notice key={index} tone="danger" title={fileName} message={translateErrorCode(code)} />
          ))}
          {activeUpload && (
            <Card>
              <Typography variant="label">{t('music.uploading', { fileName: activeUpload.fileName })}</Typography>
              <ProgressMeter segments={[{ fraction: activeUpload.progress, color: 'gold' }]} />
            </Card>
          )}
          {tracks.length === 0 ? (
            <EmptyState icon="musical-notes-outline" title={t('music.empty.title')} message={t('music.empty.message')}>
              {addButtons}
            </EmptyState>
          ) : (
            <>
              <AutoplaySwitch />
              <TrackList tracks={tracks} />
            </>
          )}
        </>
      )}
    </Screen>
  )
}
