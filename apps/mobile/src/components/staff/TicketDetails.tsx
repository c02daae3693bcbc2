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
        {requester && <ListItem icon="person-outline" title={requester.name || requester.email} subtitle={`${requester.email} · ${LANGUAGE_NAMES[requester.locale]}`} />}
        {ticket.contact !== '' && <ListItem icon="person-outline" title={ticket.contact} />}
        {site && <SiteSummaryRow site={site} />}
        <AssigneeRow ticket={ticket} />
      </ListGroup>
    </>
  )
}
