import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import Column from '@/components/ui/Column'
import { useGuestSite, useGuestTheme } from '@/hooks/useGuestSite'
import { spacing } from '@/theme'

import CountdownClock from './CountdownClock'
import GuestText from './ui/GuestText'

/** Counts down to the wedding, announces its day, and thanks the guests afterwards. */
export default function Countdown() {
  const { t } = useTranslation()
  const site = useGuestSite()
  const { colors } = useGuestTheme()
  const isUpcoming = site.days_until_wedding > 0
  const phase = site.days_until_wedding === 0 ? 'weddingDay' : 'thankYou'

  return (
    <Column style={[styles.band, { backgroundColor: colors.button }]}>
      <GuestText variant="eyebrow" color="on_button" align="center">
        {isUpcoming ? t('guest.site.countdown.eyebrow') : site.wedding_date_text}
      </GuestText>
      {isUpcoming ? (
        <CountdownClock endsAt={site.countdown_ends_at} />
      ) : (
        <GuestText variant="title" color="on_button" align="center">
          {t(`guest.site.${phase}.title`)}
        </GuestText>
      )}
      <GuestText color="on_button" align="center">
        {isUpcoming ? site.wedding_date_text : t(`guest.site.${phase}.body`)}
      </GuestText>
    </Column>
  )
}

const styles = StyleSheet.create({ band: { paddingHorizontal: spacing.screenPadding, paddingVertical: 36 } })
