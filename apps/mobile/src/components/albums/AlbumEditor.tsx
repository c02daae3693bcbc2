import { router } from 'expo-router'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import TextField from '@/components/form/TextField'
import FormScreen from '@/components/screen/FormScreen'
import Column from '@/components/ui/Column'
import OptionList from '@/components/ui/OptionList'
import Typography from '@/components/ui/Typography'
import limits from '@/generated/limits.json'
import { useAlbumForm } from '@/hooks/useAlbums'
import type { Album } from '@/lib/api/albums'
import { goBack } from '@/lib/navigation'
import { ALBUM_STYLES } from '@/lib/photoRows'

import StylePreview from './StylePreview'

export default function AlbumEditor({ album }: { album?: Album }) {
  const { t } = useTranslation()
  const form = useAlbumForm(album, (savedAlbum) => (album ? goBack() : router.replace(`/albums/${savedAlbum.id}`)))
  const { field: styleField } = useController({ control: form.control, name: 'style' })
  const styleOptions = ALBUM_STYLES.map((albumStyle) => ({
    value: albumStyle,
    label: t(`albums.styles.${albumStyle}.name`),
    description: t(`albums.styles.${albumStyle}.description`),
    leading: <StylePreview albumStyle={albumStyle} width={68} />,
  }))

  return (
    <FormScreen
      title={t(album ? 'albums.form.editTitle' : 'albums.form.newTitle')}
      form={form}
      submitLabel={album ? undefined : t('albums.form.create')}
    >
      <TextField
        control={form.control}
        name="title"
        label={t('albums.form.name')}
        placeholder={t('albums.form.namePlaceholder')}
        maxLength={limits.AlbumInputRequest.title.maxLength}
        isLast
      />
      <Column gap="small">
        <Typography variant="label">{t('albums.form.style')}</Typography>
        <OptionList options={styleOptions} value={styleField.value} onChange={styleField.onChange} />
      </Column>
    </FormScreen>
  )
}
