import { NavigationContext } from 'expo-router/react-navigation'
import { use } from 'react'
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

import { animations } from '@/theme'

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>
}

/** The base of everything that can be tapped: a button role, and feedback while pressed. */
export default function Touchable({ style, onPress, ...props }: TouchableProps) {
  const isMotionReduced = useReducedMotion()
  const navigation = use(NavigationContext)

  // A screen still receives touches while it slides away, so a double tap would push, pop or save twice.
  function handlePress(event: GestureResponderEvent): void {
    if (!navigation || navigation.isFocused()) onPress?.(event)
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, pressed && !isMotionReduced && styles.scaled]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8 },
  scaled: { transform: [{ scale: animations.pressedScale }] },
})
