import { useState } from 'react'
import { type FieldValues, useController } from 'react-hook-form'

import { useFormatters } from '@/hooks/useFormatters'
import { getServices } from '@/lib/services'

import FieldFrame from './FieldFrame'
import PickerBox from './PickerBox'
import type { FieldProps } from './types'

interface DateTimeFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** The value is `YYYY-MM-DD` for a date and `HH:mm` for a time, with no time zone. */
  mode: 'date' | 'time'
  /** Where the picker opens while the field is empty. */
  initialValue: string
  minimum?: string
}

export default function DateTimeField<Values extends FieldValues>({
  control,
  name,
  mode,
  initialValue,
  minimum,
  ...frame
}: DateTimeFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name })
  const { formatDate, locale } = useFormatters()
  const [isOpen, setIsOpen] = useState(false)
  const { DateTimePicker } = getServices()

  return (
    <FieldFrame {...frame} errorCode={fieldState.error?.message}>
      <PickerBox
        label={frame.label}
        valueText={field.value && formatDate(field.value, mode === 'date' ? 'long' : 'time')}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          value={field.value || initialValue}
          minimum={minimum}
          locale={locale}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  )
}
