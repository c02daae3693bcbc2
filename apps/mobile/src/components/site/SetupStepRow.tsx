import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import Column from '@/components/ui/Column'
import Icon from '@/components/ui/Icon'
import Touchable from '@/components/ui/Touchable'
import Typography from '@/components/ui/Typography'
import type { SetupStep } from '@/lib/setupSteps'
import { sizes, spacing } from '@/theme'

interface SetupStepRowProps {
  step: SetupStep
  isDone: boolean
  isNext: boolean
  onPress?(): void
}

export default function SetupStepRow({ step, isDone, isNext, onPress }: SetupStepRowProps) {
  const { t } = useTranslation()
  const content = (
    <>
      <Icon
        name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
        size={22}
        color={isDone ? 'success' : isNext ? 'goldText' : 'inputBorder'}
      />
      <Column isFlexible gap="none">
        <Typography variant={isNext ? 'bodyStrong' : 'body'} color={isDone ? 'textSecondary' : 'textPrimary'}>
          {t(`site.checklist.${step}.title`)}
        </Typography>
        {isNext && (
          <Typography variant="caption" color="textSecondary">
            {t(`site.checklist.${step}.hint`)}
          </Typography>
        )}
      </Column>
    </>
  )

  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  ) : (
    <View accessible role="checkbox" aria-checked={isDone} style={styles.row}>
      {content}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.tiny,
  },
})
