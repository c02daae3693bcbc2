import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import Column from '@/components/ui/Column'
import Row from '@/components/ui/Row'
import Touchable from '@/components/ui/Touchable'
import { useGuestNavigation, useGuestTheme } from '@/hooks/useGuestSite'
import type { Schema } from '@/lib/api/types'
import { openExternalUrl } from '@/lib/externalLinks'
import { getServices } from '@/lib/services'
import { spacing } from '@/theme'

import GuestButton from './ui/GuestButton'
import GuestCard from './ui/GuestCard'
import GuestText from './ui/GuestText'

export default function PublicEventCard({ event }: { event: Schema<'PublicEvent'> }) {
  const { t } = useTranslation()
  const { colors } = useGuestTheme()
  const { addToCalendar } = useGuestNavigation()
  const { PinMap } = getServices()
  const pin = event.lat !== null && event.lng !== null ? { lat: event.lat, lng: event.lng } : null
  const openDirections = () => openExternalUrl(event.google_maps_url)

  return (
    <GuestCard isFlush>
      {PinMap && pin && (
        <Touchable
          aria-label={t('guest.events.mapLabel', { venue: event.venue })}
          onPress={openDirections}
          style={styles.map}
        >
          <PinMap pin={pin} center={pin} />
        </Touchable>
      )}
      <Column style={styles.body}>
        <GuestText variant="cardTitle" align="center">
          {event.name}
        </GuestText>
        <View accessible>
          <GuestText variant="strong" align="center" style={styles.time}>
            {event.time_text}
          </GuestText>
          <GuestText variant="caption" color="muted" align="center">
            {event.date_text}
          </GuestText>
        </View>
        <View style={[styles.rule, { backgroundColor: colors.line }]} />
        <View accessible>
          <GuestText variant="strong" align="center">
            {event.venue}
          </GuestText>
          <GuestText variant="caption" color="muted" align="center" selectable>
            {event.address}
          </GuestText>
        </View>
        <Row canWrap gap="small" style={styles.buttons}>
          <GuestButton
            isCompact
            style={styles.button}
            icon="navigate-outline"
            label={t('guest.events.directions')}
            onPress={openDirections}
          />
          <GuestButton
            isCompact
            style={styles.button}
            variant="secondary"
            label={t('guest.events.waze')}
            onPress={() => openExternalUrl(event.waze_url)}
          />
        </Row>
        <GuestButton
          variant="plain"
          icon="calendar-outline"
          label={t('guest.events.addToCalendar')}
          onPress={() => addToCalendar(event.id)}
          needsConnection
        />
      </Column>
    </GuestCard>
  )
}

const styles = StyleSheet.create({
  map: { height: 170 },
  body: { paddingHorizontal: spacing.gap, paddingTop: spacing.section, paddingBottom: spacing.gap },
  time: { fontSize: 24, lineHeight: 32 },
  rule: { width: 48, height: 1, alignSelf: 'center' },
  buttons: { marginTop: spacing.tiny },
  button: { flexGrow: 1 },
})
