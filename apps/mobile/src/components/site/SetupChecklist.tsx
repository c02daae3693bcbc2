import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import Column from '@/components/ui/Column'
import ProgressMeter from '@/components/ui/ProgressMeter'
import Row from '@/components/ui/Row'
import Typography from '@/components/ui/Typography'
import { usePublishing } from '@/hooks/usePublishing'
import { useSite } from '@/hooks/useSite'
import type { Summary } from '@/lib/api/summary'
import { listSetupSteps, type SetupStep } from '@/lib/setupSteps'
import { colors, radii, spacing } from '@/theme'

import SetupStepRow from './SetupStepRow'

const STEP_ROUTES = {
  event: '/events/new',
  premium: '/premium',
  guests: '/guests',
  gifts: '/gifts',
  invite: '/guests/send',
}

export default function SetupChecklist({ summary }: { summary: Summary }) {
  const { t } = useTranslation()
  const { isSaving, setPublished } = usePublishing()
  const steps = listSetupSteps(useSite(), summary)
  const nextStep = steps.find(({ isDone }) => !isDone)?.step
  const doneCount = steps.filter(({ isDone }) => isDone).length
  if (!nextStep) return null

  const startStep = (step: SetupStep) => (step === 'publish' ? setPublished(true) : router.navigate(STEP_ROUTES[step]))

  return (
    <Card>
      <Row isSpread canWrap gap="tiny">
        <Typography variant="bodyStrong" role="heading">
          {t('site.checklist.title')}
        </Typography>
        <Typography variant="caption" color="textSecondary">
          {t('site.checklist.progress', { done: doneCount, total: steps.length })}
        </Typography>
      </Row>
      <ProgressMeter segments={[{ fraction: doneCount / steps.length, color: 'gold' }]} />
      <Column gap="none">
        {steps.map(({ step, isDone }) =>
          step === nextStep ? (
            <Column key={step} style={styles.nextStep}>
              <Column gap="none">
                <Typography variant="bodyStrong">{t(`site.checklist.${step}.title`)}</Typography>
                <Typography variant="caption" color="textSecondary">
                  {t(`site.checklist.${step}.hint`)}
                </Typography>
              </Column>
              <Button
                isCompact
                label={t(`site.checklist.${step}.action`)}
                isLoading={isSaving}
                needsConnection
                onPress={() => startStep(step)}
              />
            </Column>
          ) : (
            <SetupStepRow
              key={step}
              title={t(`site.checklist.${step}.title`)}
              isDone={isDone}
              // The publish step depends on the steps before it.
              onPress={isDone || step === 'publish' ? undefined : () => startStep(step)}
            />
          ),
        )}
      </Column>
    </Card>
  )
}

const styles = StyleSheet.create({
  nextStep: {
    marginVertical: spacing.tiny,
    padding: spacing.gap,
    borderRadius: radii.small,
    backgroundColor: colors.muted,
  },
})
