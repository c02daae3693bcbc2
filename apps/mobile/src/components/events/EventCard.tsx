import { router } from 'expo-router'
import { StyleSheet, View } from 'react-native'

import Card from '@/components/ui/Card'
import Column from '@/components/ui/Column'
import Icon from '@/components/ui/Icon'
import Row from '@/components/ui/Row'
import Typography from '@/components/ui/Typography'
import { useFormatters } from '@/hooks/useFormatters'
import type { WeddingEvent } from '@/lib/api/events'
import { getEventPin } from '@/lib/eventForm'
import { getServices } from '@/lib/services'
import { spacing } from '@/theme'

export default function EventCard({ event }: { event: WeddingEvent }) {
  const { formatDate } = useFormatters()
  const { PinMap } = getServices()
  const pin = getEventPin(event)

  return (
    <Card isFlush onPress={() => router.push(`/events/${event.id}`)}>
      {pin && PinMap && (
        <View aria-hidden style={styles.map}>
          <PinMap pin={pin} center={pin} />
        </View>
      )}
      <Row style={styles.details}>
        <Column isFlexible gap="tiny">
          <Typography variant="label" color="goldText">
            {`${formatDate(event.starts_at, 'weekday')} · ${formatDate(event.starts_at, 'time')}`}
          </Typography>
          <Typography variant="heading">{event.name}</Typography>
          <Typography variant="caption" color="textSecondary">
            {`${event.venue}\n${event.address}`}
          </Typography>
        </Column>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({
  map: { height: 120, pointerEvents: 'none' },
  details: { padding: spacing.cardPadding },
})
