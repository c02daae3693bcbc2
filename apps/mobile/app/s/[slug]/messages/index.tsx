import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import GuestListPage from '@/components/guestSite/GuestListPage'
import PublicMessageCard from '@/components/messages/PublicMessageCard'
import WriteMessageButton from '@/components/messages/WriteMessageButton'
import { useGuestSite } from '@/hooks/useGuestSite'
import { useMessageWall } from '@/hooks/useMessages'
import { spacing } from '@/theme'

export default function MessageWallRoute() {
  const { t } = useTranslation()
  const latestMessages = useGuestSite().sections.messages?.items
  const wallQuery = useMessageWall()

  return (
    <GuestListPage
      title={t('guest.messages.title')}
      query={wallQuery}
      header={<WriteMessageButton />}
      list={{
        data: wallQuery.data ?? latestMessages,
        keyExtractor: ({ id }) => id,
        renderItem: ({ item }) => (
          <View style={styles.item}>
            <PublicMessageCard message={item} />
          </View>
        ),
      }}
    />
  )
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.gap },
})
