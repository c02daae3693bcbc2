import { createContext, type PropsWithChildren } from 'react'

import type { Site } from '@/lib/api/sites'

export const SiteContext = createContext<Site | null>(null)

export default function SiteProvider({ site, children }: PropsWithChildren<{ site: Site }>) {
  return <SiteContext value={site}>{children}</SiteContext>
}
