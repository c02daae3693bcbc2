import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useIsNarrow } from '@/hooks/useIsNarrow'
import ActionButton from '@/components/ui/ActionButton'
import Avatar from '@/components/ui/Avatar'
import Badge from '@/components/ui/Badge'
import Card from '@/components/ui/Card'
import Column from '@/components/ui/Column'
import IconButton from '@/components/ui/IconButton'
import Row from '@/components/ui/Row'
import Typography from '@/components/ui/Typography'
import { useFormatters } from '@/hooks/useFormatters'
import { useMessageActions } from '@/hooks/useMessages'
import type { Message } from '@/lib/api/messages'
import { confirmAction, showErrorToast } from '@/lib/feedback'
import { spacing } from '@/theme'

const MIN_AVATAR_WIDTH = 350

export default function MessageCard({ message, isNew }: { message: Message; isNew: boolean }) {
  const { t } = useTranslation()
  const { formatDate } = useFormatters()
  const isNarrow = useIsNarrow()
  const hasAvatar = !useIsNarrow(MIN_AVATAR_WIDTH)
  const { approval, deletion } = useMessageActions(message.id)

  async function confirmDeletion(): Promise<void> {
    const title = t('messages.delete.title', { author: message.author })
    if (await confirmAction({ title, message: t('messages.delete.message'), confirmLabel: t('common.delete') })) {
      await deletion.mutateAsync().catch(showErrorToast)
    }
  }

  return (
    <Card style={styles.card}>
      <Row canWrap>
        {hasAvatar && <Avatar name={message.author} />}
        <Column isFlexible gap="none" style={isNarrow && styles.fullRow}>
          <Typography variant="bodyStrong">{message.author}</Typography>
          <Typography variant="caption" color="textSecondary">
            {formatDate(message.created_at, 'dateTime')}
          </Typography>
        </Column>
        {message.approved ? (
          <Badge tone="success" label={t('messages.onWall')} />
        ) : (
          isNew && <Badge tone="warning" label={t('messages.new')} />
        )}
      </Row>
      <Typography selectable>{message.body}</Typography>
      <Row gap="small">
        <Column isFlexible>
          <ActionButton
            key={message.id}
            isCompact
            variant={message.approved ? 'muted' : 'primary'}
            icon={message.approved ? 'eye-off-outline' : 'checkmark'}
            label={t(message.approved ? 'messages.hide' : 'messages.approve')}
            onAction={() => approval.mutateAsync(!message.approved)}
          />
        </Column>
        <IconButton icon="trash-outline" label={t('messages.delete.label')} needsConnection onPress={confirmDeletion} />
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({
  fullRow: { minWidth: '100%' },
  card: { marginBottom: spacing.gap },
})
