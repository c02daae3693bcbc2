import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import Photo from '@/components/media/Photo'
import Column from '@/components/ui/Column'
import Row from '@/components/ui/Row'
import Touchable from '@/components/ui/Touchable'
import { useGuestNavigation, useGuestTheme } from '@/hooks/useGuestSite'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import type { SectionProps } from '@/lib/api/guestSite'
import { buildPhotoRows } from '@/lib/photoRows'
import { spacing } from '@/theme'

import GuestButton from '../ui/GuestButton'
import GuestText from '../ui/GuestText'
import GuestPhotoRow from './GuestPhotoRow'
import SlideshowButton from './SlideshowButton'

export default function AlbumSection({ section }: SectionProps<'album'>) {
  const { t } = useTranslation()
  const isNarrow = useIsNarrow()
  const { fieldRadius } = useGuestTheme()
  const { openPage } = useGuestNavigation()
  const rowWidth = useWindowDimensions().width - 2 * spacing.screenPadding
  const coverWidth = isNarrow ? rowWidth : Math.floor((rowWidth - spacing.gap) / 2)
  const [firstAlbum, ...otherAlbums] = section.albums

  return (
    <Column>
      {otherAlbums.length > 0 && (
        <GuestText variant="eyebrow" color="muted" align="center">
          {firstAlbum.title}
        </GuestText>
      )}
      <View>
        {buildPhotoRows(section.photos, firstAlbum.style, rowWidth).map((row) => (
          <GuestPhotoRow key={row.tiles[0].photo.id} album={firstAlbum} row={row} />
        ))}
      </View>
      <SlideshowButton album={firstAlbum} />
      {firstAlbum.photo_count > section.photos.length && (
        <GuestButton
          variant="secondary"
          label={t('guest.album.seeAll', { count: firstAlbum.photo_count })}
          onPress={() => openPage(`albums/${firstAlbum.id}`)}
        />
      )}
      {otherAlbums.length > 0 && (
        <>
          <GuestText variant="eyebrow" color="muted" align="center" style={styles.moreAlbums}>
            {t('guest.album.moreAlbums')}
          </GuestText>
          <Row canWrap style={styles.albums}>
            {otherAlbums.map(({ id, title, cover, photo_count: count }) => (
              <Touchable key={id} onPress={() => openPage(`albums/${id}`)} style={{ width: coverWidth }}>
                {cover && (
                  <Photo image={cover} displayWidth={rowWidth} style={[styles.cover, { borderRadius: fieldRadius }]} />
                )}
                <GuestText variant="strong" align="center">
                  {title}
                </GuestText>
                <GuestText variant="caption" color="muted" align="center">
                  {t('guest.album.photoCount', { count })}
                </GuestText>
              </Touchable>
            ))}
          </Row>
        </>
      )}
    </Column>
  )
}

const styles = StyleSheet.create({
  moreAlbums: { marginTop: spacing.section },
  albums: { alignItems: 'flex-start', justifyContent: 'center' },
  cover: { aspectRatio: 4 / 5, marginBottom: spacing.small },
})
