import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import ActionButton from '@/components/ui/ActionButton'
import Card from '@/components/ui/Card'
import Icon from '@/components/ui/Icon'
import Typography from '@/components/ui/Typography'
import { useAcceptInvitation, useDeclineInvitation } from '@/hooks/useCoOwners'
import { useFormatters } from '@/hooks/useFormatters'
import type { ReceivedInvitation } from '@/lib/api/coOwners'
import { formatCoupleNames } from '@/lib/text'
import { colors, radii, spacing } from '@/theme'

export default function InvitationCard({ invitation }: { invitation: ReceivedInvitation }) {
  const { t } = useTranslation()
  const { formatDate } = useFormatters()
  const acceptance = useAcceptInvitation()
  const refusal = useDeclineInvitation()
  const { site, inviter_name: inviterName, inviter_email: inviterEmail } = invitation

  return (
    <Card style={styles.card}>
      <View style={styles.wedding}>
        <Icon name="heart" color="gold" />
        <Typography variant="wordmark" color="textOnPrimary" align="center">
          {formatCoupleNames(site)}
        </Typography>
        <Typography variant="label" color="gold" align="center">
          {`${formatDate(site.wedding_date, 'long')} · ${site.city}`}
        </Typography>
      </View>
      <Typography color="textSecondary" align="center">
        {t('account.invitation.message', { inviter: inviterName ? `${inviterName} (${inviterEmail})` : inviterEmail })}
      </Typography>
      <ActionButton label={t('account.invitation.accept')} onAction={() => acceptance.mutateAsync(invitation.id)} />
      <ActionButton
        variant="text"
        label={t('account.invitation.decline.label')}
        confirmation={{
          title: t('account.invitation.decline.title'),
          message: t('account.invitation.decline.message'),
          confirmLabel: t('account.invitation.decline.label'),
        }}
        onAction={() => refusal.mutateAsync(invitation.id)}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.cardPadding },
  wedding: {
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: 2 * spacing.section,
    borderRadius: radii.small,
    backgroundColor: colors.primary,
  },
})
