import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import Column from '@/components/ui/Column'
import Icon from '@/components/ui/Icon'
import ProgressMeter from '@/components/ui/ProgressMeter'
import Row from '@/components/ui/Row'
import Typography from '@/components/ui/Typography'
import { usePublishing } from '@/hooks/usePublishing'
import { useSite } from '@/hooks/useSite'
import type { Summary } from '@/lib/api/summary'
import { listSetupSteps, type SetupStep } from '@/lib/setupSteps'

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
      {steps.map(({ step, isDone }) => (
        <Row key={step} accessible role="checkbox" aria-checked={isDone} style={styles.step}>
          <Icon
            name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
            size={22}
            color={isDone ? 'success' : 'inputBorder'}
          />
          <Column isFlexible gap="none">
            <Typography
              variant={step === nextStep ? 'bodyStrong' : 'body'}
              color={step === nextStep ? 'textPrimary' : 'textSecondary'}
            >
              {t(`site.checklist.${step}.title`)}
            </Typography>
            {step === nextStep && (
              <Typography variant="caption" color="textSecondary">
                {t(`site.checklist.${step}.hint`)}
              </Typography>
            )}
          </Column>
        </Row>
      ))}
      <Button
        label={t(`site.checklist.${nextStep}.action`)}
        isLoading={isSaving}
        needsConnection
        onPress={() => startStep(nextStep)}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start' },
})
