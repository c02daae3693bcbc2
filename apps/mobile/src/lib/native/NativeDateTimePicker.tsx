import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { DateTime } from 'luxon'
import { useEffect, useEffectEvent } from 'react'
import { Platform } from 'react-native'

import type { DateTimePickerProps } from '@/lib/services'
import { colors } from '@/theme'

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' }
const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const

function toPickerProps({ mode, value, minimum, onChange }: DateTimePickerProps) {
  const parseValue = (text: string) => DateTime.fromFormat(text, VALUE_FORMATS[mode]).toJSDate()
  return {
    mode,
    value: parseValue(value),
    minimumDate: minimum ? parseValue(minimum) : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(DateTime.fromJSDate(date).toFormat(VALUE_FORMATS[mode])),
  }
}

function InlinePicker(props: DateTimePickerProps) {
  return (
    <DateTimePicker
      {...toPickerProps(props)}
      display={IOS_DISPLAYS[props.mode]}
      locale={props.locale}
      accentColor={colors.goldText}
      themeVariant="light"
    />
  )
}

/** Opens once. The library's component opens its dialog again at each render, which resets the user's selection. */
function DialogPicker(props: DateTimePickerProps) {
  const openDialog = useEffectEvent(() => {
    const { onValueChange, ...pickerProps } = toPickerProps(props)
    DateTimePickerAndroid.open({
      ...pickerProps,
      onValueChange: (event, date) => {
        props.onClose()
        onValueChange(event, date)
      },
      onDismiss: props.onClose,
    })
  })

  useEffect(() => {
    openDialog()
    return () => void DateTimePickerAndroid.dismiss(props.mode)
  }, [props.mode])

  return null
}

/** Renders inline on iOS. On Android it is a dialog that closes with the choice. */
export default function NativeDateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'android' ? <DialogPicker {...props} /> : <InlinePicker {...props} />
}
