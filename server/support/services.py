from django.db import transaction

from notifications.live_updates import STAFF_GROUP, Topic, broadcast_change, get_user_group
from sites.models import Site
from support.models import Sender, Ticket


@transaction.atomic
def open_staff_ticket(*, site: Site | None, subject: str, body: str) -> Ticket:
    """Ask staff to handle something that the server cannot, such as returning money. The couple does not see it."""
    ticket = Ticket.objects.create(site=site, opened_by=Sender.SYSTEM, subject=subject, is_unread_by_staff=True)
    ticket.messages.create(sender=Sender.SYSTEM, body=body)
    broadcast_ticket_change(ticket)
    return ticket


def broadcast_ticket_change(ticket: Ticket) -> None:
    broadcast_change(STAFF_GROUP, Topic.TICKETS)
    if ticket.requester_id:
        broadcast_change(get_user_group(ticket.requester_id), Topic.TICKETS)
