import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions } from 'react-native'

import TextField from '@/components/form/TextField'
import Photo from '@/components/media/Photo'
import FormScreen from '@/components/screen/FormScreen'
import limits from '@/generated/limits.json'
import { useCaptionForm } from '@/hooks/useAlbumPhotos'
import type { AlbumPhoto } from '@/lib/api/albums'
import { fitSize } from '@/lib/images'
import { goBack } from '@/lib/navigation'
import { radii, spacing } from '@/theme'

const MAX_PHOTO_HEIGHT = 270

export default function CaptionEditor({ photo }: { photo: AlbumPhoto }) {
  const { t } = useTranslation()
  const form = useCaptionForm(photo, goBack)
  const size = fitSize(photo, {
    width: useWindowDimensions().width - 2 * spacing.screenPadding,
    height: MAX_PHOTO_HEIGHT,
  })

  return (
    <FormScreen title={t('albums.photo.caption')} form={form}>
      <Photo image={photo} displayWidth={size.width} style={[styles.photo, size]} />
      <TextField
        control={form.control}
        name="caption"
        label={t('albums.photo.captionLabel')}
        placeholder={t('albums.photo.captionPlaceholder')}
        maxLength={limits.PhotoInputRequest.caption.maxLength}
        multiline
        autoFocus
      />
    </FormScreen>
  )
}

const styles = StyleSheet.create({ photo: { alignSelf: 'center', borderRadius: radii.card } })
