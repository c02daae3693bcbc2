import { FlashList, type FlashListProps } from '@shopify/flash-list'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import ListCell from '@/components/screen/ListCell'
import Column from '@/components/ui/Column'
import { useGuestTheme } from '@/hooks/useGuestSite'
import { type ScreenQuery, usePullToRefresh, useScreenStatus } from '@/hooks/useScreenQuery'
import { getErrorCode } from '@/lib/requestError'
import { spacing } from '@/theme'

import GuestButton from './ui/GuestButton'
import GuestErrorAlert from './ui/GuestErrorAlert'
import GuestFrame from './ui/GuestFrame'
import GuestHeading from './ui/GuestHeading'
import GuestOfflineNote from './ui/GuestOfflineNote'

interface GuestListPageProps<Item> {
  title: string
  header: ReactNode
  /** Its loading, offline and error states follow the items, which can come from the home screen meanwhile. */
  query: ScreenQuery<unknown>
  list: FlashListProps<Item>
}

/** A page of a wedding site whose content is a virtualized list. */
export default function GuestListPage<Item>({ title, header, query, list }: GuestListPageProps<Item>) {
  const { t } = useTranslation()
  const { colors } = useGuestTheme()
  const insets = useSafeAreaInsets()
  const status = useScreenStatus(query)

  const footer = (
    <Column style={{ paddingTop: spacing.gap, paddingBottom: insets.bottom + spacing.section }}>
      {status === 'loading' && <ActivityIndicator aria-label={t('common.loading')} color={colors.button} />}
      {status === 'offline' && <GuestOfflineNote />}
      {status === 'error' && (
        <>
          <GuestErrorAlert code={getErrorCode(query.error)} />
          <GuestButton variant="secondary" label={t('common.retry')} onPress={query.refetch} />
        </>
      )}
    </Column>
  )

  return (
    <GuestFrame>
      <FlashList
        CellRendererComponent={ListCell}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Column style={styles.header}>
            <GuestHeading title={title} />
            <Column style={styles.centered}>{header}</Column>
          </Column>
        }
        ListFooterComponent={footer}
        {...usePullToRefresh(query)}
        {...list}
      />
    </GuestFrame>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screenPadding },
  centered: { alignItems: 'center' },
  header: { paddingTop: 32, paddingBottom: spacing.section },
})
