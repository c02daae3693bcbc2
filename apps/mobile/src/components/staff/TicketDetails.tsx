import { useTranslation } from 'react-i18next'

import TicketStatusBadge from '@/components/support/TicketStatusBadge'
import Badge from '@/components/ui/Badge'
import ListGroup from '@/components/ui/ListGroup'
import ListItem from '@/components/ui/ListItem'
import Row from '@/components/ui/Row'
import { LANGUAGE_NAMES } from '@/i18n/translations'
import type { StaffTicketThread } from '@/lib/api/staffConsole'

import AssigneeRow from './AssigneeRow'
import SiteSummaryRow from './SiteSummaryRow'

export default function TicketDetails({ ticket }: { ticket: StaffTicketThread }) {
  const { t } = useTranslation()
  const { requester, site } = ticket
  return (
    <>
      <Row canWrap gap="small">
        <TicketStatusBadge status={ticket.status} />
        {ticket.opened_by !== 'system' && <Badge label={t(`staff.channels.${ticket.channel}`)} />}
        {!requester && <Badge icon="eye-off-outline" label={t('staff.ticket.internal')} />}
      </Row>
      <ListGroup>
        {requester && (
          <ListItem
            icon="person-outline"
            title={requester.name || requester.email}
            subtitle={`${requester.email}\n${LANGUAGE_NAMES[requester.locale]}`}
          />
        )}
        {ticket.contact !== '' && <ListItem icon="person-outline" title={ticket.contact} />}
        {site && <SiteSummaryRow site={site} />}
        <AssigneeRow ticket={ticket} />
      </ListGroup>
    </>
  )
}
