import { useSelector } from '@legendapp/state/react'
import { useEffect } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { FadeInUp } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { toast$ } from '@/lib/feedback'
import { colors, radii, spacing } from '@/theme'

import Icon from './Icon'
import Touchable from './Touchable'
import Typography from './Typography'

const SHORT_DURATION_MS = 2500
const LONG_DURATION_MS = 6000

export default function ToastHost() {
  const toast = useSelector(toast$.current)
  const insets = useSafeAreaInsets()

  useEffect(() => {
    if (!toast) return
    const timer = setTimeout(
      () => toast$.current.set(null),
      toast.isError || toast.onPress ? LONG_DURATION_MS : SHORT_DURATION_MS,
    )
    return () => clearTimeout(timer)
  }, [toast])

  if (!toast) return null
  return (
    <Animated.View
      entering={FadeInUp}
      style={[styles.host, { top: insets.top + spacing.small }, !toast.onPress && styles.passive]}
    >
      <Touchable
        role={toast.onPress ? 'button' : 'status'}
        onPress={toast.onPress}
        style={[styles.toast, toast.isError && styles.error]}
      >
        <Icon
          name={toast.isError ? 'alert-circle' : 'checkmark-circle'}
          color={toast.isError ? 'textOnPrimary' : 'gold'}
        />
        <Typography variant="label" color="textOnPrimary" style={styles.text}>
          {toast.text}
        </Typography>
        {toast.onPress && <Icon name="chevron-forward" color="textOnPrimary" />}
      </Touchable>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: spacing.screenPadding, right: spacing.screenPadding },
  passive: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    padding: spacing.cardPadding,
    borderRadius: radii.input,
    backgroundColor: colors.primary,
  },
  error: { backgroundColor: colors.danger },
  text: { flex: 1 },
})
