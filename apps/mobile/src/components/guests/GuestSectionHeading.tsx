import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import SectionHeading from '@/components/ui/SectionHeading'
import Typography from '@/components/ui/Typography'
import type { GuestTotals, Rsvp } from '@/lib/guestList'
import { spacing } from '@/theme'

export default function GuestSectionHeading({ rsvp, totals }: { rsvp: Rsvp; totals: GuestTotals }) {
  const { t } = useTranslation()
  const figures = [t('guests.invitationCount', { count: totals.invitationCount })]
  // The people who declined also include seats of invitations that said yes, so this section has no such total.
  if (rsvp !== 'no') figures.push(t('guests.peopleCount', { count: totals.peopleCount }))

  return (
    <View style={styles.heading}>
      <SectionHeading
        title={t(`guests.sections.${rsvp}`)}
        trailing={
          <Typography variant="caption" color="textSecondary">
            {figures.join(' · ')}
          </Typography>
        }
      />
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.small },
})
