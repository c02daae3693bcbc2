import { useTranslation } from 'react-i18next'

import Column from '@/components/ui/Column'
import IconButton from '@/components/ui/IconButton'
import Row from '@/components/ui/Row'
import Typography from '@/components/ui/Typography'
import type { WhatsappQueue } from '@/hooks/useInvitations'

/** WhatsApp does not report whether a message was sent, so the couple can undo the last step. */
export default function WhatsappUndo({ queue }: { queue: WhatsappQueue }) {
  const { t } = useTranslation()
  const { lastStep, undoing } = queue
  if (!lastStep) return null

  return (
    <Row>
      <Column isFlexible>
        <Typography variant="caption" color="textSecondary" aria-live="polite" numberOfLines={2}>
          {t(lastStep.deliveryId ? 'invitations.whatsapp.marked' : 'invitations.whatsapp.skipped', {
            name: lastStep.guest.name,
          })}
        </Typography>
      </Column>
      <IconButton
        icon="arrow-undo-outline"
        needsConnection
        label={t('invitations.whatsapp.undo')}
        isDisabled={queue.sending.isPending || undoing.isPending}
        onPress={() => undoing.mutate(lastStep)}
      />
    </Row>
  )
}
