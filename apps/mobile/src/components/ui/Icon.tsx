import Ionicons from '@expo/vector-icons/Ionicons'

import { type ColorName, colors, sizes } from '@/theme'

export type IconName = keyof typeof Ionicons.glyphMap

interface IconProps {
  name: IconName
  size?: number
  color?: ColorName
}

export default function Icon({ name, size = sizes.icon, color = 'textPrimary' }: IconProps) {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />
}
