import { FlashList } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import GuestErrorAlert from '@/components/guestSite/ui/GuestErrorAlert'
import GuestFrame from '@/components/guestSite/ui/GuestFrame'
import GuestHeading from '@/components/guestSite/ui/GuestHeading'
import PublicMessageCard from '@/components/messages/PublicMessageCard'
import Column from '@/components/ui/Column'
import { useGuestSite } from '@/hooks/useGuestSite'
import { useMessageWall } from '@/hooks/useMessages'
import { usePullToRefresh } from '@/hooks/useScreenQuery'
import { getErrorCode } from '@/lib/requestError'
import { spacing } from '@/theme'

export default function MessageWallRoute() {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const latestMessages = useGuestSite().sections.messages?.items
  const wallQuery = useMessageWall()

  return (
    <GuestFrame barContent={null}>
      <FlashList
        data={wallQuery.data ?? latestMessages}
        keyExtractor={({ id }) => id}
        contentContainerStyle={{ padding: spacing.screenPadding, paddingBottom: insets.bottom + spacing.section }}
        ListHeaderComponent={
          <Column>
            <GuestHeading title={t('guest.messages.title')} />
            {wallQuery.error && <GuestErrorAlert code={getErrorCode(wallQuery.error)} />}
          </Column>
        }
        renderItem={({ item }) => (
          <View style={styles.item}>
            <PublicMessageCard message={item} />
          </View>
        )}
        {...usePullToRefresh(wallQuery)}
      />
    </GuestFrame>
  )
}

const styles = StyleSheet.create({
  item: { paddingTop: spacing.gap },
})
