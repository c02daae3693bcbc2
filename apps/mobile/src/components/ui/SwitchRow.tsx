import { Switch } from 'react-native'

import { colors } from '@/theme'

import type { IconName } from './Icon'
import ListItem from './ListItem'

interface SwitchRowProps {
  title: string
  subtitle?: string
  icon?: IconName
  value: boolean
  isDisabled?: boolean
  onChange(value: boolean): void
}

export default function SwitchRow({ title, subtitle, icon, value, isDisabled, onChange }: SwitchRowProps) {
  return (
    <ListItem
      title={title}
      subtitle={subtitle}
      icon={icon}
      trailing={
        <Switch
          accessible
          aria-label={title}
          aria-checked={value}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
          trackColor={{ false: colors.inputBorder, true: colors.success }}
          thumbColor={colors.card}
        />
      }
    />
  )
}
