import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

import { motion } from '@/theme'

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>
}

/** The base of everything that can be tapped: a button role, and feedback while pressed. */
export default function Touchable({ style, ...props }: TouchableProps) {
  const isMotionReduced = useReducedMotion()
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed, pressed && !isMotionReduced && styles.scaled]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8 },
  scaled: { transform: [{ scale: motion.pressedScale }] },
})
