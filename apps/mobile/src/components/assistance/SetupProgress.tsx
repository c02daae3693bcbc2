import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import Card from '@/components/ui/Card'
import Column from '@/components/ui/Column'
import Icon from '@/components/ui/Icon'
import Row from '@/components/ui/Row'
import Typography from '@/components/ui/Typography'
import { useFormatters } from '@/hooks/useFormatters'
import type { SetupJob } from '@/lib/api/assistance'
import { colors, spacing } from '@/theme'

interface Step {
  title: string
  /** Null until the step is reached. */
  reachedAt: string | null
}

export default function SetupProgress({ job }: { job: SetupJob }) {
  const { t } = useTranslation()
  const { formatDate } = useFormatters()
  const isRevoked = job.status === 'revoked'
  const allSteps: Step[] = [
    { title: t('support.setup.steps.requested'), reachedAt: job.created_at },
    {
      title: job.assignee_name
        ? t('support.setup.steps.startedBy', { name: job.assignee_name })
        : t('support.setup.steps.started'),
      reachedAt: job.started_at,
    },
    { title: t(isRevoked ? 'support.setup.steps.revoked' : 'support.setup.steps.completed'), reachedAt: job.ended_at },
  ]
  const steps = isRevoked ? allSteps.filter((step) => step.reachedAt) : allSteps

  return (
    <Card>
      <View>
        {steps.map(({ title, reachedAt }, index) => {
          const isLast = index === steps.length - 1
          const reachedIcon = isLast && isRevoked ? 'stop-circle' : 'checkmark-circle'
          return (
            <Row key={title} accessible style={styles.step}>
              <View style={styles.track}>
                <Icon
                  name={reachedAt ? reachedIcon : 'ellipse-outline'}
                  size={24}
                  color={reachedAt && !isRevoked ? 'success' : 'inputBorder'}
                />
                {!isLast && <View style={styles.line} />}
              </View>
              <Column isFlexible gap="none" style={!isLast && styles.spaced}>
                <Typography variant="bodyStrong" color={reachedAt ? 'textPrimary' : 'textSecondary'}>
                  {title}
                </Typography>
                <Typography variant="caption" color="textSecondary">
                  {reachedAt ? formatDate(reachedAt, 'dateTime') : t('support.setup.steps.upcoming')}
                </Typography>
              </Column>
            </Row>
          )
        })}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  step: { alignItems: 'stretch' },
  track: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  spaced: { paddingBottom: spacing.cardPadding },
})
