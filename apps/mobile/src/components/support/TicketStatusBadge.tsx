import { useTranslation } from 'react-i18next'

import Badge from '@/components/ui/Badge'
import type { Ticket } from '@/lib/api/support'
import type { Tone } from '@/theme'

const STATUS_TONES: Record<Ticket['status'], Tone> = { open: 'warning', answered: 'success', closed: 'neutral' }

export default function TicketStatusBadge({ status }: Pick<Ticket, 'status'>) {
  const { t } = useTranslation()
  return <Badge tone={STATUS_TONES[status]} label={t(`support.tickets.status.${status}`)} />
}
