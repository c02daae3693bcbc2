import { useWindowDimensions } from 'react-native'

const DEFAULT_MIN_WIDTH = 250
const MIN_REGULAR_WINDOW_WIDTH = 360

/** True when the window's width, divided by the system's font scale, is below `minWidth` points. */
export function useIsNarrow(minWidth = DEFAULT_MIN_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < minWidth
}

/** True on the smallest phones, at any font scale. For text that does not scale, such as titles and tab labels. */
export function useIsSmallWindow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH
}
