import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { render } from '@testing-library/react-native'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { Platform } from 'react-native'

import NativeDateTimePicker from './NativeDateTimePicker'
import { nativeFiles } from './nativeFiles'

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}))
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestMediaLibraryPermissionsAsync: async () => ({ granted: true }),
  launchImageLibraryAsync: jest.fn(async () => ({ assets: null })),
}))

beforeEach(() => {
  jest.clearAllMocks()
  jest.replaceProperty(Platform, 'OS', 'android')
})

function buildPicker(onChange = () => {}) {
  return <NativeDateTimePicker mode="date" value="2090-09-16" locale="en" onChange={onChange} onClose={() => {}} />
}

test.each([
  [100, 100],
  [101, 0],
  [2000, 0],
])('a maxCount of %i gives the photo picker a selectionLimit of %i', async (maxCount, selectionLimit) => {
  await nativeFiles.pickPhotos(maxCount)

  expect(launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining({ selectionLimit }))
})

test('a render does not open the date dialog again', () => {
  render(buildPicker()).rerender(buildPicker())

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1)
})

test('the date dialog reports the chosen day', () => {
  const onChange = jest.fn()
  render(buildPicker(onChange))

  DateTimePickerAndroid.open.mock.calls[0][0].onValueChange({}, new Date(2090, 9, 7))

  expect(onChange).toHaveBeenCalledWith('2090-10-07')
})
