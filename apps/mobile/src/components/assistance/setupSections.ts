import type { Href } from 'expo-router'

import type { IconName } from '@/components/ui/Icon'
import type { SetupSection } from '@/lib/api/assistance'

export const SECTION_EDITORS: Record<SetupSection, { icon: IconName; href: Href }> = {
  layout: { icon: 'color-palette-outline', href: '/layouts' },
  story: { icon: 'book-outline', href: '/story' },
  events: { icon: 'calendar-outline', href: '/events' },
  tips: { icon: 'bulb-outline', href: '/tips' },
  gifts: { icon: 'gift-outline', href: '/gift-list' },
  album: { icon: 'images-outline', href: '/albums' },
  music: { icon: 'musical-notes-outline', href: '/music' },
}
