import { useTranslation } from 'react-i18next'

import Button from '@/components/ui/Button'
import Column from '@/components/ui/Column'
import Row from '@/components/ui/Row'
import Typography from '@/components/ui/Typography'
import type { WhatsappQueue } from '@/hooks/useInvitations'
import { MAX_CONTROL_FONT_SCALE } from '@/theme'

/** WhatsApp does not report whether a message was sent, so the couple can undo the last step. */
export default function WhatsappUndo({ queue }: { queue: WhatsappQueue }) {
  const { t } = useTranslation()
  const { lastStep, undoing } = queue
  if (!lastStep) return null

  return (
    <Row>
      <Column isFlexible>
        <Typography
          variant="caption"
          color="textSecondary"
          aria-live="polite"
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {t(lastStep.deliveryId ? 'invitations.whatsapp.marked' : 'invitations.whatsapp.skipped', {
            name: lastStep.guest.name,
          })}
        </Typography>
      </Column>
      <Button
        variant="text"
        isCompact
        needsConnection
        label={t('invitations.whatsapp.undo')}
        isDisabled={queue.sending.isPending || undoing.isPending}
        onPress={() => undoing.mutate(lastStep)}
      />
    </Row>
  )
}
