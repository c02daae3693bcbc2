import type { ReactNode } from 'react'

import ListItem from '@/components/ui/ListItem'
import { useFormatters } from '@/hooks/useFormatters'
import type { SiteSummary } from '@/lib/api/staffConsole'
import { formatCoupleNames } from '@/lib/text'

interface SiteSummaryRowProps {
  site: SiteSummary
  trailing?: ReactNode
  onPress?(): void
}

export default function SiteSummaryRow({ site, ...props }: SiteSummaryRowProps) {
  const { formatDate } = useFormatters()
  return (
    <ListItem
      icon="heart-outline"
      title={formatCoupleNames(site)}
      subtitle={`${formatDate(site.wedding_date, 'long')} · ${site.city}\n${site.slug}`}
      {...props}
    />
  )
}
