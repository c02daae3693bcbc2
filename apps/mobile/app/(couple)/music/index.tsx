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
  const { pickAndImport, current, failures } = useAudioImport()
  const isFull = (tracksQuery.data?.length ?? 0) >= MAX_TRACK_COUNT

  const addButtons = (
    <>
      <ActionButton
        icon="cloud-upload-outline"
        label={t('music.addFiles')}
        isDisabled={current !== null}
        onAction={pickAndImport}
      />
      <Button
        variant="secondary"
        icon="link-outline"
        label={t('music.addLink')}
        needsConnection
        onPress={() => router.push('/music/new')}
      />
    </>
  )
  const footer = isFull ? <Notice message={t('music.errors.track_limit_reached')} /> : addButtons

  return (
    <Screen title={t('music.title')} query={tracksQuery} footer={tracksQuery.data && footer}>
      {(tracks) => (
        <>
          {failures.map(({ fileName, code }, index) => (
            <Notice key={index} tone="danger" title={fileName} message={translateErrorCode(code)} />
          ))}
          {current && (
            <Card>
              <Typography variant="label">{t('music.uploading', { fileName: current.fileName })}</Typography>
              <ProgressMeter segments={[{ fraction: current.progress, color: 'gold' }]} />
            </Card>
          )}
          {tracks.length === 0 ? (
            <EmptyState
              icon="musical-notes-outline"
              title={t('music.empty.title')}
              message={t('music.empty.message')}
            />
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
