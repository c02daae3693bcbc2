import { useTranslation } from 'react-i18next'

import Badge from '@/components/ui/Badge'
import IconCircle from '@/components/ui/IconCircle'
import ListItem from '@/components/ui/ListItem'
import { useSite } from '@/hooks/useSite'
import type { ImportResult } from '@/lib/api/guestImport'
import { formatPhone } from '@/lib/phones'

export type ImportItem = ImportResult['guests' | 'warnings'][number]

export default function ImportRow({ item }: { item: ImportItem }) {
  const { t } = useTranslation()
  const site = useSite()

  if ('code' in item) {
    return (
      <ListItem
        leading={<IconCircle icon="alert-outline" tone="warning" />}
        title={[t('guests.import.rowNumber', { number: item.row_number }), item.value].filter(Boolean).join(': ')}
        subtitle={t(`guests.import.warningCodes.${item.code}`)}
      />
    )
  }
  return (
    <ListItem
      title={item.name}
      subtitle={[item.group, formatPhone(item.phone, site.country_code), item.email].filter(Boolean).join('\n')}
      trailing={<Badge label={t('guests.badge.pending', { count: item.seats })} />}
    />
  )
}
