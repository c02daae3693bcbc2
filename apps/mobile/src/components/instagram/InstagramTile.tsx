import { Image } from 'expo-image'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import SelectionMark from '@/components/albums/SelectionMark'
import Icon from '@/components/ui/Icon'
import Touchable from '@/components/ui/Touchable'
import Typography from '@/components/ui/Typography'
import { useUnpackedPhoto } from '@/hooks/useInstagramImport'
import type { InstagramPhoto } from '@/lib/instagramArchive'
import { colors, radii } from '@/theme'

interface InstagramTileProps {
  photo: InstagramPhoto
  label: string
  isSelected: boolean
  onPress(): void
}

export default function InstagramTile({ photo, label, isSelected, onPress }: InstagramTileProps) {
  const { t } = useTranslation()
  const { data: file, isError } = useUnpackedPhoto(photo)

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={photo.caption ? `${label}: ${photo.caption}` : label}
      disabled={isError && !isSelected}
      onPress={onPress}
      style={styles.tile}
    >
      {isError ? (
        <>
          <Icon name="alert-circle-outline" color="textSecondary" />
          <Typography variant="caption" color="textSecondary" align="center">
            {t('albums.instagram.damagedPhoto')}
          </Typography>
        </>
      ) : (
        <>
          <Image source={file?.uri} recyclingKey={photo.id} cachePolicy="memory" style={StyleSheet.absoluteFill} />
          <SelectionMark isSelected={isSelected} />
        </>
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    margin: 3,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: colors.muted,
  },
})
