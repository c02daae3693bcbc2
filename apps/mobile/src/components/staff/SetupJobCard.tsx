import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import Badge from '@/components/ui/Badge'
import Card from '@/components/ui/Card'
import Column from '@/components/ui/Column'
import Row from '@/components/ui/Row'
import Typography from '@/components/ui/Typography'
import { useFormatters } from '@/hooks/useFormatters'
import type { StaffSetupJob } from '@/lib/api/staffConsole'
import { formatCoupleNames } from '@/lib/text'
import { spacing, type Tone } from '@/theme'

const STATUS_TONES: Record<StaffSetupJob['status'], Tone> = {
  requested: 'warning',
  in_progress: 'gold',
  completed: 'success',
  revoked: 'neutral',
}

export default function SetupJobCard({ job }: { job: StaffSetupJob }) {
  const { t } = useTranslation()
  const { formatDate } = useFormatters()
  return (
    <Card onPress={() => router.push(`/staff/jobs/${job.id}`)} style={styles.card}>
      <Column gap="none">
        <Typography variant="heading">{formatCoupleNames(job.site)}</Typography>
        <Typography
          variant="caption"
          color="goldText"
        >{`${formatDate(job.site.wedding_date, 'long')} · ${job.site.city}`}</Typography>
      </Column>
      <Typography color="textSecondary" numberOfLines={3}>
        {job.brief}
      </Typography>
      <Row isSpread canWrap gap="tiny">
        <Badge tone={STATUS_TONES[job.status]} label={t(`staff.jobs.statuses.${job.status}`)} />
        <Typography variant="caption" color="textSecondary">
          {job.assignee_name || formatDate(job.created_at, 'dateTime')}
        </Typography>
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.gap } })
