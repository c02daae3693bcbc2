import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import StylePreview from '@/components/albums/StylePreview'
import Photo from '@/components/media/Photo'
import Screen from '@/components/screen/Screen'
import ListItem from '@/components/ui/ListItem'
import SortableList from '@/components/ui/SortableList'
import { useAlbums, useReorderAlbums } from '@/hooks/useAlbums'
import { radii } from '@/theme'

const COVER_EDGE = 56

export default function AlbumOrderRoute() {
  const { t } = useTranslation()
  const reorderAlbums = useReorderAlbums()

  return (
    <Screen title={t('albums.order.albumsTitle')} subtitle={t('albums.order.albumsHint')} query={useAlbums()}>
      {(albums) => (
        <SortableList
          items={albums}
          getLabel={({ title }) => title}
          onReorder={reorderAlbums}
          renderItem={({ title, photo_count: count, cover, style }) => (
            <ListItem
              title={title}
              subtitle={count > 0 ? t('guest.album.photoCount', { count }) : undefined}
              leading={
                cover ? (
                  <Photo image={cover} displayWidth={COVER_EDGE} style={styles.cover} />
                ) : (
                  <StylePreview albumStyle={style} width={COVER_EDGE} />
                )
              }
            />
          )}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({ cover: { width: COVER_EDGE, height: COVER_EDGE, borderRadius: radii.small } })
