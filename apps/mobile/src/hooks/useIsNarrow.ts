import { useWindowDimensions } from 'react-native'

const DEFAULT_MIN_WIDTH = 250

/** True when the window's width, divided by the system's font scale, is below `minWidth` points. */
export function useIsNarrow(minWidth = DEFAULT_MIN_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < minWidth
}
