import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import QueryContent from '@/components/screen/QueryContent'
import Screen from '@/components/screen/Screen'
import Skeleton from '@/components/screen/Skeleton'
import Avatar from '@/components/ui/Avatar'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import Column from '@/components/ui/Column'
import ProgressMeter from '@/components/ui/ProgressMeter'
import Row from '@/components/ui/Row'
import Typography from '@/components/ui/Typography'
import { useWhatsappMessage, type WhatsappQueue } from '@/hooks/useInvitations'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import { useSite } from '@/hooks/useSite'
import type { Guest } from '@/lib/api/guests'
import type { MessageKind } from '@/lib/api/invitations'
import { formatPhone } from '@/lib/phones'
import { colors, radii, spacing } from '@/theme'

import WhatsappUndo from './WhatsappUndo'

interface WhatsappStepProps {
  guest: Guest
  kind: MessageKind
  guestCount: number
  queue: WhatsappQueue
}

export default function WhatsappStep({ guest, kind, guestCount, queue }: WhatsappStepProps) {
  const { t } = useTranslation()
  const site = useSite()
  const isNarrow = useIsNarrow()
  const messageQuery = useWhatsappMessage(guest.id, kind)
  const url = messageQuery.data?.url
  const position = t('invitations.whatsapp.position', { number: queue.stepCount + 1, total: guestCount })

  return (
    <Screen
      title={t('invitations.whatsapp.title')}
      subtitle={`${t(`invitations.kinds.${kind}`)} · ${position}`}
      actions={
        <Button
          variant="text"
          isCompact
          label={t('invitations.whatsapp.skip')}
          isDisabled={queue.sending.isPending || queue.undoing.isPending}
          onPress={() => queue.skipGuest(guest)}
        />
      }
      footer={
        <>
          <WhatsappUndo queue={queue} />
          <Button
            icon="logo-whatsapp"
            needsConnection
            label={t('invitations.whatsapp.open')}
            isDisabled={!url || queue.undoing.isPending}
            isLoading={queue.sending.isPending}
            onPress={() => url && queue.sending.mutate({ guest, url })}
          />
        </>
      }
    >
      <ProgressMeter segments={[{ fraction: queue.stepCount / guestCount, color: 'success' }]} />
      <Card>
        <Row aria-live="polite">
          {!isNarrow && <Avatar name={guest.name} />}
          <Column isFlexible gap="none">
            <Typography variant="bodyStrong">{guest.name}</Typography>
            <Typography variant="caption" color="textSecondary">
              {formatPhone(guest.phone, site.country_code)}
            </Typography>
          </Column>
        </Row>
        <QueryContent query={messageQuery} skeleton={<Skeleton height={240} radius={radii.small} />}>
          {({ text }) => (
            <Column style={[styles.bubble, !isNarrow && styles.indented]}>
              <Typography variant="caption">{text}</Typography>
            </Column>
          )}
        </QueryContent>
      </Card>
      <Typography variant="caption" color="textSecondary" align="center">
        {t('invitations.whatsapp.hint')}
      </Typography>
    </Screen>
  )
}

const styles = StyleSheet.create({
  indented: { marginLeft: spacing.section },
  bubble: {
    padding: spacing.cardPadding,
    borderRadius: radii.small,
    borderBottomRightRadius: spacing.tiny,
    backgroundColor: colors.successTint,
  },
})
