import { Image } from 'expo-image'

import type { Presentation } from '@/lib/api/layouts'
import { resolveUrl } from '@/lib/urls'

/** The ornament under a section's heading. */
export default function LayoutDivider({ presentation: { divider } }: { presentation: Presentation }) {
  return <Image source={resolveUrl(divider.url)} contentFit="contain" style={{ height: divider.height }} />
}
