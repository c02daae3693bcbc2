import DateTimePicker from '@react-native-community/datetimepicker'
import { DateTime } from 'luxon'
import { Platform } from 'react-native'

import type { DateTimePickerProps } from '@/lib/services'
import { colors } from '@/theme'

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' }
const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const

/** Unfolds in place on iOS. On Android it is a dialog that closes with the choice. */
export default function NativeDateTimePicker({ mode, value, minimum, locale, onChange, onClose }: DateTimePickerProps) {
  const parseValue = (text: string) => DateTime.fromFormat(text, VALUE_FORMATS[mode]).toJSDate()

  function handleValueChange(date: Date) {
    if (Platform.OS === 'android') onClose()
    onChange(DateTime.fromJSDate(date).toFormat(VALUE_FORMATS[mode]))
  }

  return (
    <DateTimePicker
      mode={mode}
      display={Platform.OS === 'ios' ? IOS_DISPLAYS[mode] : 'default'}
      value={parseValue(value)}
      minimumDate={minimum ? parseValue(minimum) : undefined}
      locale={locale}
      accentColor={colors.goldText}
      themeVariant="light"
      onValueChange={(_event, date) => handleValueChange(date)}
      onDismiss={onClose}
    />
  )
}
