import { useState } from 'react'
import { type FieldValues, useController } from 'react-hook-form'

import OptionList, { type Option } from '@/components/ui/OptionList'
import Sheet from '@/components/ui/Sheet'

import FieldFrame from './FieldFrame'
import PickerBox from './PickerBox'
import type { FieldProps } from './types'

interface SelectFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: Option<string>[]
  isDisabled?: boolean
  onValueChange?(value: string): void
}

export default function SelectField<Values extends FieldValues>({
  control,
  name,
  options,
  isDisabled,
  onValueChange,
  ...frame
}: SelectFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name })
  const [isOpen, setIsOpen] = useState(false)

  function selectValue(value: string): void {
    field.onChange(value)
    onValueChange?.(value)
    setIsOpen(false)
  }

  return (
    <FieldFrame {...frame} errorCode={fieldState.error?.message}>
      <PickerBox
        label={frame.label}
        valueText={options.find((option) => option.value === field.value)?.label}
        icon="chevron-down"
        isInvalid={fieldState.invalid}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={frame.label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <OptionList options={options} value={field.value} onChange={selectValue} />
      </Sheet>
    </FieldFrame>
  )
}
