import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import Column from '@/components/ui/Column'
import type { IconName } from '@/components/ui/Icon'
import IconCircle from '@/components/ui/IconCircle'
import Row from '@/components/ui/Row'
import Touchable from '@/components/ui/Touchable'
import Typography from '@/components/ui/Typography'
import { useFormatters } from '@/hooks/useFormatters'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import type { Ticket } from '@/lib/api/support'
import { colors, radii, spacing } from '@/theme'

const CHANNEL_ICONS: Record<Ticket['channel'], IconName> = {
  chat: 'chatbubble-outline',
  phone: 'call-outline',
  email: 'mail-outline',
  whatsapp: 'logo-whatsapp',
  social: 'share-social-outline',
}

interface TicketRowProps {
  ticket: Pick<Ticket, 'channel' | 'subject' | 'preview' | 'is_unread' | 'last_message_at'>
  icon?: IconName
  /** Who wrote, for the staff queue. */
  caption?: string
  badge: ReactNode
  onPress(): void
}

export default function TicketRow({ ticket, icon, caption, badge, onPress }: TicketRowProps) {
  const { t } = useTranslation()
  const isNarrow = useIsNarrow()
  const { formatDate } = useFormatters()
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {!isNarrow && <IconCircle icon={icon ?? CHANNEL_ICONS[ticket.channel]} />}
      <Column isFlexible gap="tiny">
        <Row gap="small">
          <Column isFlexible gap="none">
            <Typography variant="bodyStrong" numberOfLines={2}>
              {ticket.subject}
            </Typography>
            {Boolean(caption) && (
              <Typography variant="caption" color="goldText">
                {caption}
              </Typography>
            )}
          </Column>
          {ticket.is_unread && (
            <View role="img" aria-label={t('support.tickets.unreadMark')} style={styles.unreadMark} />
          )}
        </Row>
        <Typography variant="caption" color={ticket.is_unread ? 'textPrimary' : 'textSecondary'} numberOfLines={2}>
          {ticket.preview}
        </Typography>
        <Row isSpread canWrap gap="tiny">
          {badge}
          <Typography variant="caption" color="textSecondary">
            {formatDate(ticket.last_message_at, 'dateTime')}
          </Typography>
        </Row>
      </Column>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.gap, padding: spacing.cardPadding },
  unreadMark: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.danger },
})
