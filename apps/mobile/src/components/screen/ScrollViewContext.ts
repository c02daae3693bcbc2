import { createContext } from 'react'
import type Animated from 'react-native-reanimated'
import type { AnimatedRef } from 'react-native-reanimated'

/** The enclosing Screen's scroll view, which a dragged row scrolls. */
export const ScrollViewContext = createContext<AnimatedRef<Animated.ScrollView> | undefined>(undefined)
