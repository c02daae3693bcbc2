import { useRef, useState } from 'react'
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

// A section becomes current when its top passes this share of the viewport's height.
const ACTIVATION_FRACTION = 0.35

/** Scrolls a ScrollView to its named children, and tracks which one is in view. */
export function useSectionScroll<Name extends string>() {
  const scrollViewRef = useRef<ScrollView>(null)
  const offsets = useRef(new Map<Name, number>())
  const [currentName, setCurrentName] = useState<Name>()
  const isMotionReduced = useReducedMotion()

  function scrollToSection(name: Name | undefined): void {
    scrollViewRef.current?.scrollTo({ y: (name && offsets.current.get(name)) ?? 0, animated: !isMotionReduced })
  }

  function recordOffset(name: Name, event: LayoutChangeEvent): void {
    offsets.current.set(name, event.nativeEvent.layout.y)
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const activationOffset = nativeEvent.contentOffset.y + nativeEvent.layoutMeasurement.height * ACTIVATION_FRACTION
    const passedSections = [...offsets.current].filter(([, offset]) => offset <= activationOffset)
    setCurrentName(passedSections.sort(([, first], [, second]) => second - first)[0]?.[0])
  }

  return { scrollViewRef, currentName, scrollToSection, recordOffset, handleScroll }
}
