import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import Column from '@/components/ui/Column'
import IconCircle from '@/components/ui/IconCircle'
import Row from '@/components/ui/Row'
import Typography from '@/components/ui/Typography'
import { useFormatters } from '@/hooks/useFormatters'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import type { Guest } from '@/lib/api/guests'

import RsvpBadge from './RsvpBadge'
import { RSVP_ICONS, RSVP_TONES } from './rsvpStyles'

function getSeatRsvp(attending: boolean | null): Guest['rsvp'] {
  if (attending === null) return 'pending'
  return attending ? 'yes' : 'no'
}

export default function GuestAnswerCard({ guest }: { guest: Guest }) {
  const { t } = useTranslation()
  const { formatDate } = useFormatters()
  const isNarrow = useIsNarrow()

  return (
    <Card>
      <Row isSpread canWrap>
        <Column isFlexible gap="none" style={isNarrow && styles.fullRow}>
          <Typography variant="bodyStrong">{t(`guests.page.status.${guest.rsvp}`)}</Typography>
          {guest.rsvp_source && guest.answered_at && (
            <Typography variant="caption" color="textSecondary">
              {`${formatDate(guest.answered_at, 'short')} · ${t(`guests.source.${guest.rsvp_source}`)}`}
            </Typography>
          )}
        </Column>
        <RsvpBadge guest={guest} />
      </Row>
      {guest.seat_answers.map((seat, index) => {
        const rsvp = getSeatRsvp(seat.attending)
        return (
          <Row key={index} accessible>
            <IconCircle icon={RSVP_ICONS[rsvp]} tone={RSVP_TONES[rsvp]} size={36} />
            <Column isFlexible gap="none">
              <Typography variant="label">
                {seat.name || (index === 0 ? guest.name : t('guests.seatNumber', { number: index + 1 }))}
              </Typography>
              <Typography variant="caption" color="textSecondary">
                {[t(`guests.seat.${rsvp}`), seat.dietary].filter(Boolean).join(' · ')}
              </Typography>
            </Column>
          </Row>
        )
      })}
      <Button
        variant="muted"
        isCompact
        needsConnection
        label={t(guest.rsvp === 'pending' ? 'guests.answer.title' : 'guests.answer.change')}
        onPress={() => router.push(`/guests/${guest.id}/answer`)}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  fullRow: { minWidth: '100%' },
})
