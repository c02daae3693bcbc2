import { router } from 'expo-router'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import TextField from '@/components/form/TextField'
import FormScreen from '@/components/screen/FormScreen'
import Column from '@/components/ui/Column'
import Icon from '@/components/ui/Icon'
import Touchable from '@/components/ui/Touchable'
import Typography from '@/components/ui/Typography'
import limits from '@/generated/limits.json'
import { useAlbumForm } from '@/hooks/useAlbums'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import type { Album } from '@/lib/api/albums'
import { goBack } from '@/lib/navigation'
import { ALBUM_STYLES } from '@/lib/photoRows'
import { cardSurface, colors, spacing } from '@/theme'

import StyleSketch from './StyleSketch'

export default function AlbumEditor({ album }: { album?: Album }) {
  const { t } = useTranslation()
  const isNarrow = useIsNarrow()
  const form = useAlbumForm(album, (savedAlbum) => (album ? goBack() : router.replace(`/albums/${savedAlbum.id}`)))
  const { field: styleField } = useController({ control: form.control, name: 'style' })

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
        returnKeyType="done"
      />
      <Column gap="small" role="radiogroup">
        <Typography variant="label">{t('albums.form.style')}</Typography>
        {ALBUM_STYLES.map((albumStyle) => {
          const isChecked = albumStyle === styleField.value
          return (
            <Touchable
              key={albumStyle}
              role="radio"
              aria-checked={isChecked}
              onPress={() => styleField.onChange(albumStyle)}
              style={[styles.option, isNarrow && styles.stackedOption, isChecked && styles.checkedOption]}
            >
              <StyleSketch albumStyle={albumStyle} width={68} />
              <Column isFlexible={!isNarrow} gap="none">
                <Typography variant="bodyStrong">{t(`albums.styles.${albumStyle}.name`)}</Typography>
                <Typography variant="caption" color="textSecondary">
                  {t(`albums.styles.${albumStyle}.description`)}
                </Typography>
              </Column>
              <View style={isNarrow && styles.cornerMark}>
                <Icon
                  name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
                  size={24}
                  color={isChecked ? 'primary' : 'inputBorder'}
                />
              </View>
            </Touchable>
          )
        })}
      </Column>
    </FormScreen>
  )
}

const styles = StyleSheet.create({
  option: {
    ...cardSurface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.cardPadding,
    padding: spacing.cardPadding,
  },
  stackedOption: { flexDirection: 'column', alignItems: 'stretch' },
  cornerMark: { position: 'absolute', top: spacing.cardPadding, right: spacing.cardPadding },
  checkedOption: { borderColor: colors.primary },
})
