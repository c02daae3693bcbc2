import { FlashList } from '@shopify/flash-list'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import Column from '@/components/ui/Column'
import { useGuestAlbum } from '@/hooks/useGuestAlbum'
import { useCoupleNames, useGuestTheme } from '@/hooks/useGuestSite'
import { useScreenStatus } from '@/hooks/useScreenQuery'
import { getErrorCode } from '@/lib/requestError'
import { buildPhotoRows } from '@/lib/photoRows'
import { spacing } from '@/theme'

import GuestButton from '../ui/GuestButton'
import GuestErrorAlert from '../ui/GuestErrorAlert'
import GuestFrame from '../ui/GuestFrame'
import GuestHeading from '../ui/GuestHeading'
import GuestNotice from '../ui/GuestNotice'
import GuestOfflineNote from '../ui/GuestOfflineNote'
import GuestPage from '../ui/GuestPage'
import GuestText from '../ui/GuestText'
import GuestPhotoRow from './GuestPhotoRow'
import SlideshowButton from './SlideshowButton'

export default function AlbumPage({ albumId }: { albumId: string }) {
  const { t } = useTranslation()
  const { colors } = useGuestTheme()
  const insets = useSafeAreaInsets()
  const coupleNames = useCoupleNames()
  const rowWidth = useWindowDimensions().width - 2 * spacing.screenPadding
  const { album, photos, photosQuery } = useGuestAlbum(albumId)
  const status = useScreenStatus(photosQuery)
  const rows = useMemo(() => (album ? buildPhotoRows(photos, album.style, rowWidth) : []), [album, photos, rowWidth])

  if (!album) {
    return (
      <GuestPage>
        <GuestNotice
          icon="images-outline"
          title={t('guest.site.pageNotFound.title')}
          message={t('guest.album.empty')}
        />
      </GuestPage>
    )
  }

  const header = (
    <Column style={styles.header}>
      <GuestHeading title={album.title} />
      <GuestText color="muted" align="center">
        {t('guest.album.photoCount', { count: album.photo_count })}
      </GuestText>
      {photos.length > 0 && <SlideshowButton album={album} />}
    </Column>
  )
  const footer = (
    <Column style={{ paddingTop: spacing.gap, paddingBottom: insets.bottom + spacing.section }}>
      {status === 'loading' && <ActivityIndicator aria-label={t('common.loading')} color={colors.button} />}
      {status === 'offline' && <GuestOfflineNote />}
      {status === 'error' && (
        <>
          <GuestErrorAlert code={getErrorCode(photosQuery.error)} />
          <GuestButton variant="secondary" label={t('common.retry')} onPress={photosQuery.refetch} />
        </>
      )}
    </Column>
  )

  return (
    <GuestFrame
      barContent={
        <GuestText variant="strong" numberOfLines={1} style={styles.coupleNames}>
          {coupleNames}
        </GuestText>
      }
    >
      <FlashList
        data={rows}
        keyExtractor={({ tiles }) => tiles[0].photo.id}
        getItemType={({ tiles }) => tiles.length}
        renderItem={({ item }) => <GuestPhotoRow album={album} row={item} />}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
      />
    </GuestFrame>
  )
}

const styles = StyleSheet.create({
  coupleNames: { flex: 1, paddingRight: spacing.screenPadding },
  content: { paddingHorizontal: spacing.screenPadding },
  header: { alignItems: 'center', paddingTop: 32, paddingBottom: spacing.section },
})
