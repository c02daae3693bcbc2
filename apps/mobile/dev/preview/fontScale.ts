import { Dimensions } from 'react-native'

/** Reports `fontScale` through Dimensions, as a phone does. react-native-web resets it to 1 on every resize. */
export function reportFontScale(fontScale: number): void {
  const updateDimensions = (): void => {
    Dimensions.get('window').fontScale = fontScale
  }
  updateDimensions()
  Dimensions.addEventListener('change', updateDimensions)
}
