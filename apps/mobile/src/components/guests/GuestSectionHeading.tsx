import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import SectionHeading from '@/components/ui/SectionHeading'
import Typography from '@/components/ui/Typography'
import { describeGuestTotals } from '@/i18n/guestTotals'
import type { GuestTotals, Rsvp } from '@/lib/guestList'
import { spacing } from '@/theme'

export default function GuestSectionHeading({ rsvp, totals }: { rsvp: Rsvp; totals: GuestTotals }) {
  const { t } = useTranslation()
  // The people who declined also include seats of invitations that said yes, so this section has no such total.
  const totalsText =
    rsvp === 'no' ? t('guests.invitationCount', { count: totals.invitationCount }) : describeGuestTotals(totals)

  return (
    <View style={styles.heading}>
      <SectionHeading
        title={t(`guests.sections.${rsvp}`)}
        trailing={
          <Typography variant="caption" color="textSecondary">
            {totalsText}
          </Typography>
        }
      />
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.small },
})
