import { useTranslation } from 'react-i18next'

import DeleteButton from '@/components/form/DeleteButton'
import TextField from '@/components/form/TextField'
import FormScreen from '@/components/screen/FormScreen'
import { useDeleteTrack, useTrackForm } from '@/hooks/useMusic'
import type { Track } from '@/lib/api/music'
import { goBack } from '@/lib/navigation'

export default function TrackEditor({ track }: { track?: Track }) {
  const { t } = useTranslation()
  const form = useTrackForm(track, goBack)
  const deletion = useDeleteTrack()

  return (
    <FormScreen title={t(track ? 'music.edit' : 'music.new')} form={form}>
      <TextField control={form.control} name="title" label={t('music.form.title')} />
      <TextField
        control={form.control}
        name="artist"
        label={t('music.form.artist')}
        isOptional
        isLast={Boolean(track?.file_url)}
        autoCapitalize="words"
      />
      {!track?.file_url && (
        <TextField
          control={form.control}
          name="stream_url"
          label={t('music.form.link')}
          hint={t('music.form.linkHint')}
          placeholder="https://"
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={form.submit}
        />
      )}
      {track && (
        <DeleteButton
          label={t('music.delete.label')}
          confirmTitle={t('music.delete.title', { title: track.title })}
          confirmMessage={t('music.delete.message')}
          onDelete={() => deletion.mutateAsync(track.id)}
        />
      )}
    </FormScreen>
  )
}
