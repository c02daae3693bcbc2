import type { DateTimePickerProps } from '@/lib/services'
import { colors, fonts } from '@/theme'

const inputStyle = {
  font: `16px ${fonts.regular}`,
  padding: 12,
  borderRadius: 14,
  border: `1px solid ${colors.border}`,
}

export default function BrowserDateTimePicker({ mode, value, minimum, onChange }: DateTimePickerProps) {
  return (
    <input
      type={mode}
      defaultValue={value}
      min={minimum}
      onChange={(event) => event.target.value && onChange(event.target.value)}
      style={inputStyle}
    />
  )
}
