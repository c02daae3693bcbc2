import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import Card from '@/components/ui/Card'
import Column from '@/components/ui/Column'
import Icon from '@/components/ui/Icon'
import Row from '@/components/ui/Row'
import Typography from '@/components/ui/Typography'
import { useFormatters } from '@/hooks/useFormatters'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import { useSupportStatus, useSupportStatusText } from '@/hooks/useSupport'
import { formatClockTime, formatWeekday, SUPPORT_PERIODS } from '@/lib/supportHours'
import { colors, radii, spacing } from '@/theme'

function formatPeriod({
  opening_hour: openingHour,
  closing_hour: closingHour,
}: (typeof SUPPORT_PERIODS)[number]): string {
  return `${openingHour}:00 – ${closingHour}:00`
}

export default function SupportHoursCard() {
  const { t } = useTranslation()
  const isNarrow = useIsNarrow()
  const { locale } = useFormatters()
  const { isOpen, changesAt } = useSupportStatus()
  const statusText = useSupportStatusText()
  const localTime = changesAt.toLocal()
  const [weekdayPeriod, saturdayPeriod] = SUPPORT_PERIODS
  const rows = [
    { days: t('support.hours.weekdays'), hours: formatPeriod(weekdayPeriod) },
    { days: t('support.hours.saturday'), hours: formatPeriod(saturdayPeriod) },
  ]

  return (
    <Card style={styles.card}>
      <Row>
        {!isNarrow && (
          <View style={[styles.emblem, isOpen && styles.openEmblem]}>
            <Icon name={isOpen ? 'chatbubbles' : 'moon'} color={isOpen ? 'success' : 'gold'} />
          </View>
        )}
        <Column isFlexible gap="none">
          <Typography variant="bodyStrong" color="textOnPrimary">
            {statusText}
          </Typography>
          <Typography variant="caption" color="textOnPrimarySecondary">
            {t('support.hours.timeZone')}
          </Typography>
          {localTime.offset !== changesAt.offset && (
            <Typography variant="caption" color="gold">
              {t('support.hours.localTime', {
                weekday: formatWeekday(localTime, locale),
                time: formatClockTime(localTime),
              })}
            </Typography>
          )}
        </Column>
      </Row>
      <Column gap="tiny" style={styles.schedule}>
        {rows.map(({ days, hours }) => (
          <Row key={days} isSpread canWrap gap="tiny">
            <Typography variant="caption" color="textOnPrimarySecondary">
              {days}
            </Typography>
            <Typography variant="label" color="textOnPrimary">
              {hours}
            </Typography>
          </Row>
        ))}
      </Column>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.primary, borderColor: colors.primary },
  emblem: { padding: spacing.gap, borderRadius: radii.pill, backgroundColor: colors.primaryRaised },
  openEmblem: { backgroundColor: colors.successTint },
  schedule: { paddingTop: spacing.gap, borderTopWidth: 1, borderTopColor: colors.primaryRaised },
})
