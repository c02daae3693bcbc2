import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useIsNarrow } from '@/hooks/useIsNarrow'
import Button from '@/components/ui/Button'
import Column from '@/components/ui/Column'
import Icon from '@/components/ui/Icon'
import Row from '@/components/ui/Row'
import Typography from '@/components/ui/Typography'
import { useSite } from '@/hooks/useSite'
import type { Guest } from '@/lib/api/guests'
import { countDaysUntil } from '@/lib/format'
import { listRecipients } from '@/lib/recipients'
import { colors, radii, spacing } from '@/theme'

const MIN_ICON_WIDTH = 350

/** Offers the next message that is due: invitations first, then reminders. */
export default function InvitePrompt({ guests }: { guests: Guest[] }) {
  const { t } = useTranslation()
  const isNarrow = useIsNarrow()
  const hasIcon = !useIsNarrow(MIN_ICON_WIDTH)
  const site = useSite()
  const uninvitedCount = listRecipients(guests, 'invitation', 'unsent').length
  const kind = uninvitedCount > 0 ? 'invitation' : 'reminder'
  const count = uninvitedCount || listRecipients(guests, 'reminder', 'unsent').length
  if (count === 0 || countDaysUntil(site.wedding_date, site.time_zone) <= 0) return null

  return (
    <Row canWrap style={styles.prompt}>
      {hasIcon && <Icon name="paper-plane-outline" size={24} color="gold" />}
      <Column isFlexible gap="none" style={isNarrow ? styles.fullRow : styles.texts}>
        <Typography variant="bodyStrong" color="textOnPrimary">
          {t(`guests.prompt.${kind}`, { count })}
        </Typography>
        <Typography variant="caption" color="textOnPrimarySecondary">
          {t('guests.prompt.channels')}
        </Typography>
      </Column>
      <Button
        variant="gold"
        isCompact
        needsConnection
        label={t(`guests.prompt.${kind}Action`)}
        onPress={() => router.push({ pathname: '/guests/send', params: { kind } })}
      />
    </Row>
  )
}

const styles = StyleSheet.create({
  prompt: {
    paddingVertical: spacing.gap,
    paddingHorizontal: spacing.cardPadding,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
  fullRow: { minWidth: '100%' },
  texts: { minWidth: 110 },
})
