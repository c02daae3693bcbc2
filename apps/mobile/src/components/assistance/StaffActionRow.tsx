import { useTranslation } from 'react-i18next'

import Avatar from '@/components/ui/Avatar'
import ListItem from '@/components/ui/ListItem'
import { useFormatters } from '@/hooks/useFormatters'
import type { StaffAction } from '@/lib/api/assistance'

export default function StaffActionRow({ entry }: { entry: StaffAction }) {
  const { t } = useTranslation()
  const { formatDate } = useFormatters()
  // A newer server may record an action that this version of the app has no text for.
  const title = t(`support.actions.${entry.action}`, { defaultValue: t('support.actions.unknown') })
  const byline = `${entry.actor_name} · ${formatDate(entry.created_at, 'dateTime')}`

  return (
    <ListItem
      leading={<Avatar name={entry.actor_name} />}
      title={title}
      subtitle={entry.subject ? `${entry.subject}\n${byline}` : byline}
    />
  )
}
