import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import Column from '@/components/ui/Column'
import Typography from '@/components/ui/Typography'
import { useFormatters } from '@/hooks/useFormatters'
import type { TicketMessage } from '@/lib/api/support'
import { cardSurface, colors, spacing } from '@/theme'

export default function MessageBubble({ message, isOwn }: { message: TicketMessage; isOwn: boolean }) {
  const { t } = useTranslation()
  const { formatDate } = useFormatters()
  const author = message.author_name || t(`support.thread.senders.${message.sender}`)

  return (
    <Column accessible gap="tiny" style={[styles.message, isOwn && styles.ownMessage]}>
      <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}>
        <Typography selectable color={isOwn ? 'textOnPrimary' : 'textPrimary'}>
          {message.body}
        </Typography>
      </View>
      <Typography variant="caption" color="textSecondary" align={isOwn ? 'right' : undefined} style={styles.caption}>
        {`${author} · ${formatDate(message.created_at, 'dateTime')}`}
      </Typography>
    </Column>
  )
}

const TAIL_RADIUS = 6

const styles = StyleSheet.create({
  message: { maxWidth: '88%', alignSelf: 'flex-start', alignItems: 'flex-start' },
  ownMessage: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  bubble: { ...cardSurface, maxWidth: '100%', paddingHorizontal: spacing.cardPadding, paddingVertical: spacing.gap },
  ownBubble: { backgroundColor: colors.primary, borderColor: colors.primary, borderBottomRightRadius: TAIL_RADIUS },
  otherBubble: { borderBottomLeftRadius: TAIL_RADIUS },
  caption: { paddingHorizontal: spacing.tiny },
})
