import Ionicons from '@expo/vector-icons/Ionicons'

import type { IconName } from '@/components/ui/Icon'
import { type GuestColorName, useGuestTheme } from '@/hooks/useGuestSite'

interface GuestIconProps {
  name: IconName
  size?: number
  color?: GuestColorName
}

export default function GuestIcon({ name, size = 22, color = 'text' }: GuestIconProps) {
  return <Ionicons name={name} size={size} color={useGuestTheme().colors[color]} aria-hidden />
}
