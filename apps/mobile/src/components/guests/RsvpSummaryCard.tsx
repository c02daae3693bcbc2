import { useTranslation } from 'react-i18next'

import Badge from '@/components/ui/Badge'
import Card from '@/components/ui/Card'
import ProgressMeter from '@/components/ui/ProgressMeter'
import Row from '@/components/ui/Row'
import Typography from '@/components/ui/Typography'
import type { RsvpCounts } from '@/lib/api/guests'

import { RSVP_TONES, RSVP_VALUES } from './rsvpStyles'

/** Every count is of people, not invitations. */
export default function RsvpSummaryCard({ counts, onPress }: { counts: RsvpCounts; onPress?(): void }) {
  const { t } = useTranslation()
  const { people } = counts

  return (
    <Card onPress={onPress}>
      <Row isSpread canWrap gap="tiny">
        <Typography variant="bodyStrong">{t('guests.summary.title')}</Typography>
        {people.total > 0 && (
          <Typography variant="caption" color="textSecondary">
            {t('guests.peopleCount', { count: people.total })}
          </Typography>
        )}
      </Row>
      <ProgressMeter
        segments={[
          { fraction: people.yes / people.total, color: 'success' },
          { fraction: people.no / people.total, color: 'danger' },
        ]}
      />
      {people.total > 0 ? (
        <Row canWrap gap="small">
          {RSVP_VALUES.map((rsvp) => (
            <Badge key={rsvp} tone={RSVP_TONES[rsvp]} label={t(`guests.summary.${rsvp}`, { count: people[rsvp] })} />
          ))}
        </Row>
      ) : (
        <Typography variant="caption" color="textSecondary">
          {t('guests.summary.empty')}
        </Typography>
      )}
    </Card>
  )
}
