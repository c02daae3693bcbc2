import { StyleSheet, View } from 'react-native'

import Column from '@/components/ui/Column'
import Icon from '@/components/ui/Icon'
import Touchable from '@/components/ui/Touchable'
import Typography from '@/components/ui/Typography'
import { MAX_CONTROL_FONT_SCALE, sizes, spacing } from '@/theme'

interface SetupStepRowProps {
  title: string
  isDone: boolean
  onPress?(): void
}

export default function SetupStepRow({ title, isDone, onPress }: SetupStepRowProps) {
  const content = (
    <>
      <Icon
        name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
        size={22}
        color={isDone ? 'success' : 'inputBorder'}
      />
      <Column isFlexible>
        <Typography color={isDone ? 'textSecondary' : 'textPrimary'} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {title}
        </Typography>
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
