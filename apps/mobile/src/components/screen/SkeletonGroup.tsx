import { type PropsWithChildren, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'

import { animations, spacing } from '@/theme'

const MIN_OPACITY = 0.55

/** Pulses the skeletons inside it, which a screen reader hears as one progress indicator. */
export default function SkeletonGroup({ children }: PropsWithChildren) {
  const { t } = useTranslation()
  const isMotionReduced = useReducedMotion()
  const opacity = useSharedValue(1)
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  useEffect(() => {
    if (isMotionReduced) return
    opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: animations.pulseDurationMs }), -1, true))
  }, [isMotionReduced, opacity])

  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={[styles.group, pulseStyle]}>
      {children}
    </Animated.View>
  )
}

const styles = StyleSheet.create({ group: { gap: spacing.gap } })
