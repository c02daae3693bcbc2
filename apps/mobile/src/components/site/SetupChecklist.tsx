import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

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
        {steps.map(({ step, isDone }) => (
          <SetupStepRow
            key={step}
            step={step}
            isDone={isDone}
            isNext={step === nextStep}
            // Publishing changes what guests see, so only the labeled button does it.
            onPress={isDone || step === 'publish' ? undefined : () => startStep(step)}
          />
        ))}
      </Column>
      <Button
        label={t(`site.checklist.${nextStep}.action`)}
        isLoading={isSaving}
        needsConnection
        onPress={() => startStep(nextStep)}
      />
    </Card>
  )
}
