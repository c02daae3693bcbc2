import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import DefaultLayoutBanner from '@/components/site/DefaultLayoutBanner'
import ActionButton from '@/components/ui/ActionButton'
import Card from '@/components/ui/Card'
import Column from '@/components/ui/Column'
import Typography from '@/components/ui/Typography'
import { useAcceptInvitation, useDeclineInvitation } from '@/hooks/useCoOwners'
import { useFormatters } from '@/hooks/useFormatters'
import type { ReceivedInvitation } from '@/lib/api/coOwners'
import { formatCoupleNames } from '@/lib/text'
import { MAX_ROW_TITLE_FONT_SCALE, spacing } from '@/theme'

export default function InvitationCard({ invitation }: { invitation: ReceivedInvitation }) {
  const { t } = useTranslation()
  const { formatDate } = useFormatters()
  const acceptance = useAcceptInvitation()
  const refusal = useDeclineInvitation()
  const { site, inviter_name: inviterName, inviter_email: inviterEmail } = invitation

  return (
    <Card isFlush>
      <DefaultLayoutBanner
        names={formatCoupleNames(site)}
        captions={[formatDate(site.wedding_date, 'long'), site.city]}
      />
      <Column style={styles.content}>
        <Column gap="tiny">
          <Typography variant="bodyStrong" align="center" maxFontSizeMultiplier={MAX_ROW_TITLE_FONT_SCALE}>
            {t('account.invitation.message', { inviter: inviterName || inviterEmail })}
          </Typography>
          {inviterName !== '' && (
            <Typography variant="caption" color="textSecondary" align="center">
              {inviterEmail}
            </Typography>
          )}
        </Column>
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
      </Column>
    </Card>
  )
}

const styles = StyleSheet.create({ content: { padding: spacing.cardPadding } })
